import { constants, setPriority } from 'node:os';
import { readInstallation } from './model/installation';
import { loadModel, type Model } from './model/load-model';

// This file is the entry of the model's own process.

export interface ModelTask {
  dataDir: string;
  pictures: Uint8Array[];
}

setPriority(constants.priority.PRIORITY_LOW);

let model: Model | undefined;

export default async function identify({ dataDir, pictures }: ModelTask) {
  model ??= await loadModel(dataDir, await readInstallation(dataDir));
  return model(pictures);
}
