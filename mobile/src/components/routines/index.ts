export { MemberMedications } from './member-medications';
export { MemberRoutines } from './member-routines';
export { SuggestedRoutines } from './suggested-routines';
