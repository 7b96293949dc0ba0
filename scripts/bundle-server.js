import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

// The root's dependencies are those that cannot be bundled: native code, fonts and worker pools.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('server/dist', { recursive: true, force: true });
await build({
  entryPoints: { cli: 'server/src/cli.ts', 'model-worker': 'server/src/identify/model-worker.ts' },
  outdir: 'server/dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...Object.keys(dependencies), 'pg-native'],
  // Bundled CommonJS packages still call `require` for Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  logLevel: 'warning',
});
