// npm runs `prepare` when another project installs this one from git, which needs the build, and also on every
// install in the checkout, which doesn't. Plain JavaScript, because development packages may be left out.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import path from 'node:path';

const installingInto = path.resolve(process.env.npm_config_local_prefix ?? '.');
if (realpathSync(installingInto) !== realpathSync('.')) {
  const { status } = spawnSync('npm run build', { shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
