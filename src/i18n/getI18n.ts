import { memoize } from 'es-toolkit/function';
import { createInstance, type i18n } from 'i18next';
import { findLanguage } from '../domain/language';
import { translationLoaders } from './translationLoaders';

/** Returns the instance for `locale`, a tag from `resolveLocale`. */
export const getI18n = memoize((locale: string): i18n => {
  const loadTranslation = translationLoaders[findLanguage(locale) ?? 'en'];
  const instance = createInstance();
  instance.init({
    lng: locale,
    fallbackLng: false,
    initAsync: false,
    resources: { [locale]: { translation: loadTranslation() } },
    // React escapes text, and users' text is never parsed for placeholders.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
});
