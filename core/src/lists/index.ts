export * from './groceries';
export * from './supplies';
