export * from './listing';
export * from './next-tasks';
export * from './open-suggestions';
export * from './reminder-state';
