import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { type DestinationStream, pino } from 'pino';

import { rootCause } from './db/errors';

/** Messages from the database and the mail server can quote a member's data, so only their code is kept. */
function describeError(error: unknown): object {
  const cause = rootCause(error);
  const { code } = cause as { code?: unknown };
  const quotesData = 'severity' in cause || 'response' in cause || cause instanceof SyntaxError;
  const frames = (error instanceof Error ? error.stack : undefined)
    ?.split('\n')
    .filter((line) => /^ {4}at /.test(line));
  return { type: cause.constructor.name, code, message: quotesData ? undefined : cause.message, frames };
}

/** JSON lines. A request is logged by its route's pattern: never its address, headers or body. */
export function createLog(level: string, destination?: DestinationStream): FastifyBaseLogger {
  const serializers = {
    err: describeError,
    req: (request: FastifyRequest): object => ({ method: request.method, route: request.routeOptions.url }),
  };
  return pino({ level, serializers }, destination);
}
