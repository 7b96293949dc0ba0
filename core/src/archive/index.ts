export * from './export-archive';
export { MAX_ARCHIVE_BYTES, type OnProgress } from './format';
export * from './import-archive';
export * from './read-archive';
