// npm runs this when it packs the project, from a checkout or a git URL, and also after a plain install.
import { execSync } from 'node:child_process';
import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isReadyingGitClone = Boolean(env._PACOTE_NO_PREPARE_);
const isPacking = ['pack', 'publish'].includes(env.npm_command);
const isDependency = isGlobal || env.npm_config_local_prefix !== process.cwd();

/** For a global install, npm links its temporary clone over the folder it is about to fill, then deletes the clone. */
function undoLinkToClone() {
  const root = execSync('npm root --global', { encoding: 'utf8' }).trim();
  const folder = join(root, env.npm_package_name);
  if (!lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

if (isReadyingGitClone) {
  if (isGlobal) undoLinkToClone();
} else if (isPacking || isDependency) {
  await import('./install-if-needed.js');
  // Standard output is left to `npm pack`, which prints the file's name there.
  execSync('npm run build', { env: { ...env, npm_config_global: 'false' }, stdio: ['ignore', 2, 2] });
}
