import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette, useScheme } from './use-theme';

/** Carries on from `public/first-paint.js` once the app is running. */
export function SystemChrome() {
  const scheme = useScheme();
  const { canvas } = usePalette();
  const { language } = useTranslation().i18n;

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = scheme;
    document.documentElement.lang = language;
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', canvas);
  }, [scheme, canvas, language]);

  return null;
}
