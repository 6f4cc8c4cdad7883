import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium: the one that CHROMIUM names, one on the PATH, or else an installed Google Chrome. */
export function chromiumOptions(): { executablePath?: string; channel?: string } {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder: string) => NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? onPath.find((file: string) => existsSync(file));
  return executablePath ? { executablePath } : { channel: 'chrome' };
}
