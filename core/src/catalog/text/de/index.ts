import { care } from './care';
import { hazards } from './hazards';
import { safety } from './safety';

export const de = { ...hazards, ...care, ...safety };
