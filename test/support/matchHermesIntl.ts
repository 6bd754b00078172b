// Removes the Intl features that Hermes lacks on Apple platforms, then installs
// the polyfill that index.js installs.
for (const name of [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;

require('intl-pluralrules');
