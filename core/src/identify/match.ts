import type { PlantMatch } from './wire';

const UNCERTAIN_BELOW = 0.3;

export const isUncertain = ({ score }: PlantMatch) => score < UNCERTAIN_BELOW;

/** Rounded down, so that an uncertain match never shows as 30%. The margin keeps 0.29 from becoming 28. */
export const scorePercent = ({ score }: PlantMatch) => Math.floor(score * 100 + 1e-13);
