import { palettes, type ColorScheme } from '@household-care/core/theme';
import { createContext, use } from 'react';

export const SchemeContext = createContext<ColorScheme>('light');

export const useScheme = () => use(SchemeContext);

/** For props that take a colour rather than a class: icons, charts, drawings. */
export const usePalette = () => palettes[useScheme()];
