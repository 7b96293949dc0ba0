export * from './log';
export * from './meals';
export * from './photos';
export * from './weights';
