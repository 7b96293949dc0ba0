import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { Language } from '@/stores/preferences';
import { createFormat, type Format } from './format';
import { currentLanguage } from './instance';

const formats: Partial<Record<Language, Format>> = {};

export function currentFormat(): Format {
  const language = currentLanguage();
  return (formats[language] ??= createFormat(language, {
    regionCode: getLocales()[0].regionCode,
    uses24hourClock: getCalendars()[0].uses24hourClock,
  }));
}

/** Also re-renders its component when the language changes. */
export function useFormat(): Format {
  useTranslation();
  return currentFormat();
}
