// Runs Vitest with each test server on a throwaway PostgreSQL in place of PGlite. Arguments pass through.
import { spawnSync } from 'node:child_process';

import { startScratchPostgres } from './scratchPostgres';

void startScratchPostgres().then(async (postgres) => {
  // Ctrl+C ends Vitest; this process stays to remove the cluster.
  process.on('SIGINT', () => undefined);
  // Every test that has a database imports that module.
  const withDatabase = ['related', '--run', 'server/__tests__/scratchPostgres.ts'];
  const args = process.argv.length > 2 ? ['run', ...process.argv.slice(2)] : withDatabase;
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  process.exitCode = spawnSync('npx', ['vitest', ...args], { stdio: 'inherit', env }).status ?? 1;
  await postgres.remove();
});
