import { care } from './care';
import { hazards } from './hazards';
import { safety } from './safety';

export const es = { ...hazards, ...care, ...safety };
