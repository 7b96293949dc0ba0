export { SuggestedRoutines } from './suggested-routines';
