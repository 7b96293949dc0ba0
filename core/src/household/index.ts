export * from './details';
export * from './feed';
