export type { ColorScheme, ColorToken, Palette } from '@household-care/core/theme';
export { usePalette, useScheme } from './use-theme';
