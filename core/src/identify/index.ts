export * from './match';
export * from './wire';
