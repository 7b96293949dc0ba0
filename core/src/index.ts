export * from './model';
export { occurrences, soilCheckDays } from './plan';
