import type { AreaRoutes } from '../navigation/route-types';
import { MedicationEditorScreen } from './medication-editor-screen';
import { RoutineEditorScreen } from './routine-editor-screen';

export type RoutinesParams = {
  RoutineEditor: { memberId: string; routineId?: string };
  MedicationEditor: { memberId: string; medicationId?: string };
};

export const routinesRoutes: AreaRoutes<RoutinesParams> = {
  RoutineEditor: { screen: RoutineEditorScreen, path: 'members/:memberId/routine', modal: true },
  MedicationEditor: { screen: MedicationEditorScreen, path: 'members/:memberId/medication', modal: true },
};
