import { createInstance } from 'i18next';
import { namespaces } from '../../mobile/src/i18n/namespaces';
import type { Translate } from './stop';

export function translator(language: 'en' | 'es' | 'de'): Translate {
  const messages = Object.entries(namespaces).map(([name, area]) => [name, area[language]]);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(messages) },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`There is no message ${key}.`);
    },
  });
  return i18n.t as Translate;
}
