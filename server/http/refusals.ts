import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import type { Refusal } from '@/domain/accounts/account';

import { isDatabaseOutage, isMissingReference, isUnstorableValue } from '../db/errors';

const MOST_PROBLEMS = 50;

interface RefusalDetails {
  problems?: Refusal['problems'];
  retryAfterSeconds?: number;
}

/** Throw it from a route or a hook to answer with a refusal. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}

/** Also the answer for what exists but belongs to someone else. */
export function notFound(what: string): Refused {
  return new Refused(404, 'not_found', `${what} was not found.`);
}

export function forbidden(): Refused {
  return new Refused(403, 'forbidden', 'Your account is not allowed to do this.');
}

function refusalFor(error: FastifyError): Refused {
  if (error instanceof Refused) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.slice(0, MOST_PROBLEMS).map(({ instancePath, message = 'Invalid' }) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }));
    const [{ path, message }] = problems;
    return new Refused(400, 'invalid', `${path || error.validationContext}: ${message}`, { problems });
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500)
    return new Refused(error.statusCode, error.statusCode === 413 ? 'too_large' : 'invalid', error.message);
  if (isUnstorableValue(error))
    return new Refused(400, 'invalid', 'The request holds a character or a number that cannot be stored.');
  if (isMissingReference(error)) return new Refused(409, 'conflict', 'This refers to something that no longer exists.');
  if (isDatabaseOutage(error))
    return new Refused(503, 'unavailable', 'The server cannot reach its database. Please try again shortly.', {
      retryAfterSeconds: 5,
    });
  return new Refused(500, 'server_error', 'Something went wrong on the server. Please try again.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = refusalFor(error);
  if (status >= 500) request.log.error({ err: error }, 'A request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const body: Refusal = { code, message, problems: details.problems };
  reply.code(status).type('application/json').header('cache-control', 'no-store').send(JSON.stringify(body));
}
