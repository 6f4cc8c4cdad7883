// Runs the demo server and Expo with reload. With `--lan`, a phone on the same network can reach both.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { EXPO_CLI, EXPO_ENV } from './expoCli';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('This computer has no network address that a phone could reach.');
  return found.address;
}

const lan = process.argv.includes('--lan');
const host = lan ? lanAddress() : '127.0.0.1';
const port = process.env.PORT ?? '8080';

const server = spawn(process.execPath, ['--import', 'tsx', 'server/cli.ts', 'demo'], {
  env: { ...process.env, HOST: host, PORT: port },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(process.execPath, [EXPO_CLI, 'start'], {
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: `http://${host}:${port}` },
  stdio: 'inherit',
});

const stopBoth = (): void => [server, expo].forEach((child) => child.kill());
for (const child of [server, expo]) {
  child.on('exit', (status) => {
    process.exitCode ||= status ?? 0;
    stopBoth();
  });
}
process.on('SIGTERM', stopBoth);
