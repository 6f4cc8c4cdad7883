// Builds the web app into dist/web, unless it is already built from these very sources.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { EXPO_CLI, EXPO_ENV } from './expoCli';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.sources';
const SOURCES = ['src', 'assets', 'public', 'app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'];

function filesUnder(entry: string): string[] {
  if (!existsSync(entry) || path.basename(entry) === '__tests__') return [];
  return statSync(entry).isDirectory()
    ? readdirSync(entry)
        .sort()
        .flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];
}

function sourcesDigest(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

function compress(file: string): void {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

const digest = sourcesDigest();
const built = existsSync(`${OUTPUT}/index.html`) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest;
if (!built) {
  console.error('Building the web app. This takes about a minute, and again only when its sources change.');
  const { status } = spawnSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', OUTPUT], {
    env: EXPO_ENV,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
  filesUnder(OUTPUT)
    .filter((file) => /\.(js|css|html|ttf)$/.test(file))
    .forEach(compress);
  writeFileSync(STAMP, digest);
}
