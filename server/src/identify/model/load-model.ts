import type { PlantMatch } from '@household-care/core/identify';
import { bestMatch } from './best-match';
import { writeInstallation, type Installation } from './installation';
import { allLabels } from './labels';
import { loadRuntime } from './runtime';
import { embedPrompts, loadPictureEmbedder } from './siglip';

export type Model = (pictures: Uint8Array[]) => Promise<PlantMatch>;

/** Labels without a vector, as after an update of the catalogue, get one here and keep it. */
export async function loadModel(
  dataDir: string,
  { modelFolder, vectors: known }: Installation,
): Promise<Model> {
  const runtime = loadRuntime(dataDir);
  const embedPicture = await loadPictureEmbedder(runtime, modelFolder);

  const labels = allLabels();
  let vectors = known;
  const newPrompts = labels.map(({ prompt }) => prompt).filter((prompt) => !known[prompt]);
  if (newPrompts.length > 0) {
    vectors = { ...known, ...(await embedPrompts(runtime, modelFolder, newPrompts)) };
    await writeInstallation(dataDir, { modelFolder, vectors });
  }

  const labelVectors = labels.map(({ species, prompt }) => ({ species, vector: vectors[prompt] ?? [] }));
  return async (pictures) => bestMatch(await Promise.all(pictures.map(embedPicture)), labelVectors);
}
