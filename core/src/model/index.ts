export * from './access';
export * from './care-error';
export * from './command';
export * from './records';
export * from './values';
export * from './view';
export { awayTermsSchema, type AwayTerms } from './away-records';
export { logTypeSchema, MAX_WEIGHT_KG, weightSchema, type LogType } from './log-records';
export {
  evidenceSchema,
  lifeStageSchema,
  memberIdentitySchema,
  memberKindSchema,
  potSetupSchema,
  severitySchema,
  waterDaysSchema,
  type Evidence,
  type LifeStage,
  type MemberIdentity,
  type MemberKind,
  type PotSetup,
  type Severity,
} from './member-records';
export {
  intervalSchema,
  repeatSchema,
  routineTypeSchema,
  scheduleSchema,
  type Dose,
  type Repeat,
  type RoutineType,
  type Schedule,
} from './plan-records';
export * from './ids';
export * from './parse-amount';
