import { formatDecimalInput, parseDecimalInput } from './decimalInput';

test.each([
  ['59', '.', '59'],
  ['5.50', '.', '5.50'],
  ['5,50', ',', '5.50'],
  ['5.50', ',', '5.50'],
  ['5,50', '.', '5.50'],
  [' 12 ', '.', '12'],
  ['.5', '.', '0.5'],
  ['5.', '.', '5'],
  ['-3,125', ',', '-3.125'],
  ['0.125', ',', '0.125'],
])('parses %j with the separator %j as %j', (text, separator, expected) => {
  expect(parseDecimalInput(text, separator)).toBe(expected);
});

test.each([
  ['1.000', ','],
  ['1,000', '.'],
  ['1,299.00', '.'],
  ['$5', '.'],
  ['1e3', '.'],
  ['-', '.'],
  ['.', '.'],
])('rejects %j with the separator %j', (text, separator) => {
  expect(parseDecimalInput(text, separator)).toBe('NaN');
});

test('formats a decimal string with the separator of the locale', () => {
  expect(formatDecimalInput('1299.50', ',')).toBe('1299,50');
});
