module.exports = {
  singleQuote: true,
  trailingComma: 'all',
  printWidth: 80,
  bracketSameLine: true,
  arrowParens: 'avoid',
};
