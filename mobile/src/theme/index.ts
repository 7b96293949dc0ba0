export type { ColorToken } from '@household-care/core/theme';
export { usePalette, useScheme } from './use-theme';
