import { resolve } from 'node:path';

export function modelPaths(dataDir: string) {
  const root = resolve(dataDir, 'plant-model');
  return {
    runtime: resolve(root, 'runtime'),
    download: resolve(root, 'download'),
    /** Written last, so its presence means that the install finished. */
    installation: resolve(root, 'installation.json'),
  };
}
