import { createRequire } from 'node:module';
import { join } from 'node:path';
import { modelPaths } from './model-paths';

export const RUNTIME_PACKAGE = '@huggingface/transformers';
export const RUNTIME_VERSION = '4.3.2';

// The runtime is no dependency of the project, so the little that is used of it is typed here.

type Inputs = Record<string, unknown>;

interface Encoder {
  (inputs: Inputs): Promise<{ pooler_output: { tolist(): number[][] } }>;
  dispose(): Promise<unknown>;
}

interface Loader<Loaded> {
  from_pretrained(folder: string, options?: object): Promise<Loaded>;
}

export interface Runtime {
  env: { allowRemoteModels: boolean; useFSCache: boolean };
  RawImage: { fromBlob(blob: Blob): Promise<unknown> };
  AutoTokenizer: Loader<(texts: string[], options: object) => Inputs>;
  AutoImageProcessor: Loader<(image: unknown) => Promise<Inputs>>;
  SiglipTextModel: Loader<Encoder>;
  SiglipVisionModel: Loader<Encoder>;
}

export function loadRuntime(dataDir: string): Runtime {
  // ONNX Runtime reads this as it loads, and otherwise may report to its maker.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const requireInstalled = createRequire(join(modelPaths(dataDir).runtime, 'package.json'));
  const runtime = requireInstalled(RUNTIME_PACKAGE) as Runtime;
  runtime.env.allowRemoteModels = false;
  runtime.env.useFSCache = false;
  return runtime;
}
