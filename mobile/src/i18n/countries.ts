import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import type { Language } from '@/stores/preferences';

const names: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  es: es.countries,
  de: de.countries,
};

/** Every country as a picker's option, in the language's own order. Phones lack `Intl.DisplayNames`. */
export function countryOptions(language: Language) {
  const { compare } = new Intl.Collator(language);
  return Object.entries(names[language])
    .map(([value, name]) => ({ value, label: [name].flat()[0] ?? value }))
    .sort((a, b) => compare(a.label, b.label));
}
