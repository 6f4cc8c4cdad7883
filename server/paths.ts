import path from 'node:path';
import { fileURLToPath } from 'node:url';

// server/ in the checkout, dist/ in the package, which holds server/'s data files under the same relative paths.
const ROOT = path.dirname(fileURLToPath(import.meta.url));

export function serverFile(relativePath: string): string {
  return path.join(ROOT, relativePath);
}

export const BUILT_WEB_APP = serverFile('../dist/web');
