import { memoize } from 'es-toolkit/function';
import { createInstance, type i18n } from 'i18next';
import { english } from './english';

/** Returns the instance for `locale`, a tag from `resolveLocale`. */
export const getI18n = memoize((locale: string): i18n => {
  const instance = createInstance();
  instance.init({
    lng: locale,
    fallbackLng: false,
    initAsync: false,
    resources: { [locale]: { translation: english } },
    // React escapes text, and users' text is never parsed for placeholders.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
});
