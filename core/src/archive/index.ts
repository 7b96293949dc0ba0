export * from './export-archive';
export { MAX_ARCHIVE_BYTES } from './format';
export * from './import-archive';
export * from './read-archive';
