import type { ResourceLanguage } from 'i18next';
import type { Language } from '../domain/language';

/** Each file is evaluated on first use, so a launch loads only one language. */
export const translationLoaders: Record<Language, () => ResourceLanguage> = {
  da: () => require('./da.json'),
  de: () => require('./de.json'),
  en: () => require('./en.json'),
  es: () => require('./es.json'),
  fr: () => require('./fr.json'),
  it: () => require('./it.json'),
  nb: () => require('./nb.json'),
  nl: () => require('./nl.json'),
  pt: () => require('./pt.json'),
  ru: () => require('./ru.json'),
  sv: () => require('./sv.json'),
  tr: () => require('./tr.json'),
  zh: () => require('./zh.json'),
};
