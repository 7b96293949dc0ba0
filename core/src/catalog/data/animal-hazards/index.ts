import type { AnimalHazardRecord } from '../schema';
import { illnesses } from './illnesses';
import { injuries } from './injuries';

export const animalHazardRecords = (): AnimalHazardRecord[] => [...injuries(), ...illnesses()];
