export { DAYS_AHEAD, doerOf, loggedAtOf, type Attempt } from './attempts';
export * from './coming-up';
export { doseWarning, type DoseWarning } from './dose-warning';
export { doseSafety, mayLackDoses, type DoseSafety, type DoubleDose } from './doses';
export { soilCheck, type SoilCheck } from './floating';
export { taskInstances } from './instances';
export * from './medication-commands';
export type { PlanProblem } from './member-tasks';
export { occurrences, type Occurrence } from './occurrences';
export * from './preview';
export {
  recurrenceSchema,
  toRecurrence,
  toRepeat,
  weekdayOf,
  WEEKDAYS,
  type Recurrence,
  type Weekday,
} from './recurrence';
export * from './reminders';
export {
  addSuggestedRoutines,
  deleteRoutine,
  MAX_TIMES_A_DAY,
  pauseRoutine,
  resumeRoutine,
  routinesFromSuggestions,
  saveRoutine,
  type RoutineInput,
  type RoutineSuggestion,
  type ScheduleInput,
} from './routine-commands';
export { followsSoil, scheduleOf, timeZoneOf } from './schedules';
export * from './soil';
export {
  isMine,
  isOpen,
  isSitter,
  taskRef,
  type Task,
  type TaskInstance,
  type TaskRef,
  type TaskStatus,
} from './task';
export * from './task-commands';
export * from './today';
export * from './waterings';
export { addDays, dayOf, daysBetween, instantAt, startOfDay, timeOf } from './zone';
