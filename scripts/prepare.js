// npm runs this when it packs the project, from a checkout or a git URL, and also after a plain install.
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, renameSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const PACKAGE = 'household-care';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isReadyingGitClone = Boolean(env._PACOTE_NO_PREPARE_);
const isPackingCheckout = env.npm_command === 'pack' || env.npm_command === 'publish';
const isPackingGitClone = !isPackingCheckout && env.npm_package_resolved === process.cwd();

/**
 * During a global install from git, npm sets aside the folder that it is filling, links its temporary
 * clone in that place, and then deletes both. This puts the folder back.
 */
function undoLinkToClone() {
  if (existsSync('node_modules'))
    throw new Error('npm unpacked files into its temporary clone. Install again.');
  const root = execSync('npm root --global', { encoding: 'utf8' }).trim();
  const [setAside, another] = readdirSync(root).filter((name) => name.startsWith(`.${PACKAGE}-`));
  if (!setAside || another) throw new Error(`Uninstall ${PACKAGE} first, or install a tarball.`);
  unlinkSync(join(root, PACKAGE));
  renameSync(join(root, setAside), join(root, PACKAGE));
}

if (isReadyingGitClone) {
  if (isGlobal) undoLinkToClone();
} else if (isPackingCheckout || isPackingGitClone || isGlobal) {
  // Standard output is left to `npm pack`, which prints the file's name there.
  /** @type {import('node:child_process').StdioOptions} */
  const stdio = ['ignore', 2, 2];
  // A clone is only built and thrown away, so its native addons need no compiling.
  const installEnv = isPackingGitClone ? { ...env, npm_config_ignore_scripts: 'true' } : env;
  execSync('node scripts/install-if-needed.js', { env: installEnv, stdio });
  execSync('npm run build', { env: { ...env, npm_config_global: 'false' }, stdio });
}
