import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { modelPaths } from './model-paths';

const installationSchema = z.object({
  modelFolder: z.string(),
  /** By prompt. They are kept because the text encoder is slow and three times the image encoder's size. */
  vectors: z.record(z.string(), z.array(z.number())),
});

export type Installation = z.infer<typeof installationSchema>;

export const isInstalled = (dataDir: string) => existsSync(modelPaths(dataDir).installation);

export async function readInstallation(dataDir: string): Promise<Installation> {
  if (!isInstalled(dataDir))
    throw new Error(`No plant model is installed in ${dataDir}. Run install-model first.`);
  return installationSchema.parse(JSON.parse(await readFile(modelPaths(dataDir).installation, 'utf8')));
}

export async function writeInstallation(dataDir: string, installation: Installation): Promise<void> {
  const path = modelPaths(dataDir).installation;
  await writeFile(`${path}.part`, JSON.stringify(installation));
  await rename(`${path}.part`, path);
}
