import type { PlantMatch } from '@household-care/core/identify';

export interface PlantIdentifier {
  /** The best match for one plant, seen in one or more upright JPEGs. */
  identify(pictures: Uint8Array[]): Promise<PlantMatch>;
  close(): Promise<void>;
}
