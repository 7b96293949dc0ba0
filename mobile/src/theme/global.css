@tailwind base;
@tailwind components;
@tailwind utilities;

/* The rest styles the browser's own surfaces; phones ignore it. */
html,
body {
  height: 100%;
  overflow: hidden;
  background-color: rgb(var(--canvas));
  scrollbar-color: rgb(var(--control-edge)) transparent;
}

#root {
  display: flex;
  height: 100%;
}

::selection {
  color: rgb(var(--on-brand));
  background-color: rgb(var(--brand-solid));
}

body :focus-visible {
  outline: 2px solid rgb(var(--brand-ink));
  outline-offset: 2px;
}

/* A field shows focus on its own frame, and scrolling areas would clip an outer ring. */
body :is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}

body :is(div:not([role]), [role='tab']):focus-visible {
  outline-offset: -2px;
}

input:autofill {
  background-clip: text;
  -webkit-text-fill-color: rgb(var(--ink));
}

/* Tailwind's reset would otherwise win over a field's own placeholder colour. */
body :is(input, textarea)::placeholder {
  color: rgb(var(--ink-hint));
}
