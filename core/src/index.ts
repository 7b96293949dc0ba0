export * from './model';
export { occurrences, soilCheckDays } from './plan';
export { checkPair, searchSpecies } from './catalog';
