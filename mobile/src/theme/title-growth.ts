/** Titles follow the reader's text size until a long word would break: at 140% on a screen 320 wide. */
export const TITLE_GROWTH_PER_POINT = 1.4 / 320;
