import { resolveLocale } from './language';

test.each([
  [['nb-NO'], 'nb-NO'],
  [['no'], 'nb'],
  [['pt-BR'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-CN'],
  [['es-419'], 'es-419'],
  [['ja-JP', 'de-CH'], 'de-CH'],
  [['ja-JP'], 'en'],
])('the system languages %j give %s', (preferredLocales, expectedLocale) => {
  expect(resolveLocale(null, preferredLocales)).toBe(expectedLocale);
});

test('the setting overrides the system language', () => {
  expect(resolveLocale('fr', ['en-US'])).toBe('fr');
});
