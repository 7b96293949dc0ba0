import type { AnimalRecord } from '../schema';
import { birds } from './birds';
import { coldBlooded } from './cold-blooded';
import { mammals } from './mammals';

export const animalRecords = (): AnimalRecord[] => [...mammals(), ...birds(), ...coldBlooded()];
