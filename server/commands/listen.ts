import { buildApp } from '../app';
import type { ServerContext } from '../context';
import { lexicon } from '../nutrition/lexicon';
import { OperatorError } from '../operatorError';

const SHUTDOWN_MS = 20_000;

/** Serves until SIGINT or SIGTERM, then finishes the calls and jobs under way. */
export async function listenUntilStopped(
  context: ServerContext,
  { HOST, PORT }: { HOST: string; PORT: number },
  onListening?: (address: string) => void,
): Promise<void> {
  const app = await buildApp(context);
  try {
    await app.ready();
    const address = await app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
      const reason = error.code === 'EADDRINUSE' ? 'it is in use' : error.message;
      throw new OperatorError(`Cannot listen on ${HOST} port ${PORT}: ${reason}. Set PORT or HOST to another.`);
    });
    const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    context.jobs.start();
    onListening?.(address);
    // The first member to look a food up would otherwise wait for it.
    lexicon();
    await stopped;
    context.log.info('Stopping');
    // A kept-alive connection would otherwise stay open after its last call ends.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    setTimeout(() => process.exit(1), SHUTDOWN_MS).unref();
  } finally {
    await app.close();
    await context.jobs.stop();
  }
}
