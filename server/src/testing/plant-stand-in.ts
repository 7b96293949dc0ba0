import type { PlantMatch } from '@household-care/core/identify';
import sharp from 'sharp';
import type { PlantIdentifier } from '../identify/plant-identifier';

export const BASIL_MATCH: PlantMatch = { species: 'Ocimum basilicum', score: 0.82 };

/** Gives the same answer whatever it is shown, so only tests may use it. */
export class PlantStandIn implements PlantIdentifier {
  answer: PlantMatch | Error | Promise<PlantMatch> = BASIL_MATCH;
  requests: Uint8Array[][] = [];

  async identify(pictures: Uint8Array[]) {
    this.requests.push(pictures);
    if (this.answer instanceof Error) throw this.answer;
    return this.answer;
  }

  async close() {}
}

export const plainPicture = (background = 'green', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } });

/** As a phone held upright saves it: on its side, with a note to turn it, and with where it was taken. */
export const phonePicture = (width = 4000, height = 3000) =>
  plainPicture('green', width, height)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
