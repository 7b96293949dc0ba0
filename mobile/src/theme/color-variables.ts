import type { Palette } from '@household-care/core/theme';

const kebabCase = (token: string) => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

export const colorVariables = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${kebabCase(token)}`, channels(hex)]));

/** `brandWash` becomes the classes `bg-brand-wash`, `border-brand-wash` and so on. */
export const tailwindColors = (palette: Palette) =>
  Object.fromEntries(
    Object.keys(palette)
      .map(kebabCase)
      .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
  );
