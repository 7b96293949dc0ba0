export * from './acknowledgments';
export { needsAcknowledgment, type HazardCard } from './cards';
export * from './gate';
export * from './household-check';
export * from './member-check';
export { residentOf, type Resident } from './residents';
export * from './verdict';
