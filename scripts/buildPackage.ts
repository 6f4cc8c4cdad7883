// Bundles the command line into dist/, beside the web app. Libraries stay outside, as the package's dependencies.
import { cpSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from '../package.json';

if (!existsSync('dist/web/index.html')) throw new Error('Build the web app first: tsx scripts/buildWeb.ts');
for (const entry of readdirSync('dist'))
  if (!entry.startsWith('web')) rmSync(path.join('dist', entry), { recursive: true });

const { metafile } = buildSync({
  entryPoints: ['server/cli.ts'],
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  metafile: true,
});

const outputs = Object.values(metafile.outputs);
const undeclared = outputs
  .flatMap(({ imports }) => imports.filter(({ external }) => external).map((library) => library.path))
  .filter((name) => !isBuiltin(name) && !Object.keys(dependencies).some((known) => `${name}/`.startsWith(`${known}/`)));
if (undeclared.length > 0)
  throw new Error(`Not in package.json's dependencies: ${[...new Set(undeclared)].join(', ')}`);

// Migrations and data keep their paths, which is how server/paths.ts finds them.
for (const file of readdirSync('server', { recursive: true, withFileTypes: true })) {
  const source = path.join(file.parentPath, file.name);
  const isData = file.isFile() && !/__tests__|\.ts$/.test(source) && !(source.replaceAll('\\', '/') in metafile.inputs);
  if (isData) cpSync(source, path.join('dist', path.relative('server', source)));
}
