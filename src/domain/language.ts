export const LANGUAGES = [
  'da',
  'de',
  'en',
  'es',
  'fr',
  'it',
  'nl',
  'nb',
  'pt',
  'sv',
  'tr',
  'ru',
  'zh',
] as const;

export type Language = (typeof LANGUAGES)[number];

const LANGUAGE_ALIASES: Record<string, Language> = { no: 'nb', nn: 'nb' };

/** Returns the interface language for a BCP 47 tag, if the app has one. */
export function findLanguage(locale: string): Language | undefined {
  const [subtag = ''] = locale.toLowerCase().split('-');
  return (
    LANGUAGE_ALIASES[subtag] ?? LANGUAGES.find(language => language === subtag)
  );
}

/**
 * Returns the tag for text and formats: the chosen language, else the first
 * supported system language, with the region that the system pairs it with.
 */
export function resolveLocale(
  chosenLanguage: Language | null,
  preferredLocales: readonly string[],
): string {
  const language =
    chosenLanguage ?? preferredLocales.map(findLanguage).find(Boolean) ?? 'en';
  const region = preferredLocales
    .find(locale => findLanguage(locale) === language)
    ?.match(/-([A-Z]{2}|\d{3})(-|$)/)?.[1];
  return region ? `${language}-${region}` : language;
}
