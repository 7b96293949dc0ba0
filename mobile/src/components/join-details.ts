/** Joins the parts of a line that are present. */
export const joinDetails = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
