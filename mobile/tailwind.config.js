const { palettes } = require('../core/src/theme');
const { colorVariables, tailwindColors } = require('./src/theme/color-variables');
const { TITLE_GROWTH_PER_POINT } = require('./src/theme/title-growth');

// Text is in rem and follows the reader's text size; space is in px and does not.
const rem = (px) => `${px / 16}rem`;
const type = (size, lineHeight) => [rem(size), rem(lineHeight)];
// On phones `Text` sets the same limit.
const onWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
const titleLimit = (px) => `${(px * TITLE_GROWTH_PER_POINT * 100).toFixed(2)}vw`;
const titleType = (...sizes) => sizes.map((px) => (onWeb ? `min(${rem(px)}, ${titleLimit(px)})` : rem(px)));
const steps = [0.5, 1.5, 2.5, 3.5, ...Array.from({ length: 97 }, (_, step) => step)];

// Dialogs sit outside the app's root element, and the page is painted before the app starts.
const pageThemes = ({ addBase }) =>
  addBase({
    ':root': { colorScheme: 'light', ...colorVariables(palettes.light) },
    ':root[data-theme="dark"]': { colorScheme: 'dark', ...colorVariables(palettes.dark) },
  });

module.exports = {
  content: ['./app/**/*.{ts,tsx}', './src/**/*.{ts,tsx}', '!**/*.test.*'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...tailwindColors(palettes.light) },
    spacing: { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
    borderRadius: {
      none: '0px',
      print: '4px',
      box: '7px',
      chip: '12px',
      field: '14px',
      card: '16px',
      tile: '20px',
      sheet: '24px',
      full: '9999px',
    },
    fontSize: {
      display: titleType(26, 32),
      title: titleType(22, 28),
      hand: type(20, 24),
      heading: type(17, 23),
      input: type(16, 22),
      body: type(15, 21),
      small: type(13, 18),
      caption: type(12, 16),
      tab: ['12px', '16px'],
    },
    extend: {
      borderWidth: { control: '1.5px' },
      maxWidth: { column: '640px', dialog: '400px' },
      fontFamily: {
        title: 'Montserrat_700Bold',
        action: 'Montserrat_600SemiBold',
        text: 'DMSans_400Regular',
        strong: 'DMSans_700Bold',
        hand: 'PatrickHand_400Regular',
      },
    },
  },
  plugins: [pageThemes],
};
