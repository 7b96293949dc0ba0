import type { PlantMatch } from '@household-care/core/identify';

export interface LabelVector {
  /** `null` for something that is no plant. */
  species: string | null;
  vector: number[];
}

/** The usual factor from cosine to logit in contrastive image and text models. */
const LOGIT_SCALE = 100;

const dot = (left: number[], right: number[]) =>
  left.reduce((sum, value, index) => sum + value * (right[index] ?? NaN), 0);

function toUnit(vector: number[]): number[] {
  const length = Math.sqrt(dot(vector, vector));
  return vector.map((value) => value / length);
}

const add = (left: number[], right: number[]) => left.map((value, index) => value + (right[index] ?? NaN));

/**
 * The likeliest plant, scored by its share of a softmax over every label. Things that are no plant
 * never win, but take their share: that is what makes a photo of a shoe score low.
 */
export function bestMatch(pictureVectors: number[][], labels: LabelVector[]): PlantMatch {
  const subject = toUnit(pictureVectors.map(toUnit).reduce(add));
  const shares = new Map<string, number>();
  let total = 0;
  for (const { species, vector } of labels) {
    const weight = Math.exp(LOGIT_SCALE * dot(subject, toUnit(vector)));
    total += weight;
    if (species !== null) shares.set(species, (shares.get(species) ?? 0) + weight);
  }
  if (!Number.isFinite(total)) throw new Error('The model gave vectors that cannot be compared.');
  const [species, weight] = [...shares].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  return { species, score: weight / total };
}
