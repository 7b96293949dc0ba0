export * from './handoff';
export * from './plans';
