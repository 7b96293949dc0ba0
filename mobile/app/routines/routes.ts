import type { AreaRoutes } from '../navigation/route-types';

export type RoutinesParams = {
  RoutineEditor: { memberId: string; routineId?: string };
  MedicationEditor: { memberId: string; medicationId?: string };
};

export const routinesRoutes: AreaRoutes<RoutinesParams> = {};
