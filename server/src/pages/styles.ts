import { palettes } from '@household-care/core/theme';

const colours = (scheme: 'light' | 'dark') =>
  Object.entries(palettes[scheme])
    .map(([token, value]) => `--${token}: ${value};`)
    .concat(`color-scheme: ${scheme};`)
    .join(' ');

export const styles = `
@font-face { font-family: 'DM Sans'; font-weight: 100 1000; font-display: swap; src: url(dm-sans.woff2); }
@font-face { font-family: Montserrat; font-weight: 100 900; font-display: swap; src: url(montserrat.woff2); }

:root { ${colours('light')} }
:root[data-theme='dark'] { ${colours('dark')} }
@media (prefers-color-scheme: dark) { :root[data-theme='system'] { ${colours('dark')} } }

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 28rem; margin: 0 auto; padding: 24px 20px 32px; overflow-wrap: anywhere;
  background: var(--canvas); color: var(--ink); font: 1rem/1.45 'DM Sans', sans-serif;
}
h1, strong, .button { font-family: Montserrat, sans-serif; font-weight: 700; }
:focus-visible { outline: 3px solid var(--brandInk); outline-offset: 2px; }

header { display: flex; align-items: center; gap: 12px; margin-bottom: 32px; }
header span { display: block; color: var(--inkHint); font-size: 0.8125rem; }
.mark { flex: none; width: 48px; fill: var(--brandSolid); }
.mark .figure { fill: var(--onBrand); }

h1 { font-size: 1.625rem; line-height: 1.2; }
.lead { margin: 8px 0 24px; color: var(--inkQuiet); }

.field { margin-bottom: 16px; }
.field > label { display: block; margin-bottom: 6px; color: var(--inkQuiet); font-size: 0.875rem; font-weight: 700; }
.field > input {
  width: 100%; min-height: 52px; padding: 0 14px; font: inherit; color: inherit;
  background: var(--well); border: 1.5px solid var(--controlEdge); border-radius: 14px;
}
.field > input:focus { background: var(--panel); border-color: var(--brandInk); outline: 1px solid var(--brandInk); outline-offset: 0; }
.field > input[aria-invalid='true'] { border-color: var(--dangerInk); outline-color: var(--dangerInk); }
.field > p:not(:empty) { margin-top: 6px; font-size: 0.875rem; }
.field > .reveal { display: flex; align-items: center; gap: 10px; min-height: 44px; margin: 0; font-weight: 400; }
.reveal input { width: 22px; height: 22px; accent-color: var(--brandInk); }
.hint { color: var(--inkHint); }
.error { color: var(--dangerInk); font-weight: 600; }

.notice { margin-bottom: 20px; padding: 12px 16px; border-radius: 14px; background: var(--moderateWash); color: var(--moderateInk); }
.notice.error { background: var(--dangerWash); color: var(--dangerInk); }
.household { margin-bottom: 24px; padding: 20px; border-radius: 16px; background: var(--brandWash); color: var(--inkQuiet); }
.household strong { display: block; color: var(--ink); font-size: 1.25rem; }
.code { margin-bottom: 16px; padding: 20px 12px; border: 1.5px dashed var(--brandInk); border-radius: 16px; background: var(--panel); }
.code code { display: block; max-width: 21ch; margin: auto; font: 700 1.375rem/1.6 ui-monospace, monospace; -webkit-user-select: all; user-select: all; }

.button {
  display: grid; place-items: center; width: 100%; min-height: 52px; margin-top: 12px; padding: 8px 20px;
  border: 1.5px solid transparent; border-radius: 26px; background: var(--brandSolid); color: var(--onBrand);
  font-size: 1rem; text-align: center; text-decoration: none; cursor: pointer;
}
.button:hover, .button:active { background: var(--brandPressed); }
.button.outline, .button.plain { background: none; color: var(--brandInk); }
.button.outline { border-color: var(--brandInk); }
.button.plain { font-size: 0.9375rem; font-weight: 600; }
.button:is(.outline, .plain):is(:hover, :active) { background: var(--brandWash); }

@media (min-width: 40rem) {
  body { max-width: 32rem; padding-top: 10vh; }
  header { margin-bottom: 20px; }
  main { padding: 32px; border: 1px solid var(--hairline); border-radius: 24px; background: var(--panel); }
}
`;
