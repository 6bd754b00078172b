import { normalizePrice } from '../../domain/money';
import { parsePrice } from './parsePrice';

test.each([
  ['12.58', '12.58', null],
  ['19,95', null, '19.95'],
  ['$49.00', '49.00', null],
  ['49,00 €', null, '49.00'],
  ['1,299.00', '1299.00', null],
  ['1.299,00', null, '1299.00'],
  ['1\u202f299,00', null, '1299.00'],
  ["1'299.00", '1299.00', null],
  ['1,299', '1299', '1.299'],
  ['１２.５８', '12.58', null],
  ['.99', '0.99', null],
  ['19,-', '19', '19'],
  ['Free', '0', '0'],
  ['-5.00', null, null],
  ['(5.00)', null, null],
  ['10 to 20', null, null],
])('reads %s as %s with a point and %s with a comma', (cell, point, comma) => {
  expect(parsePrice(cell)).toMatchObject({ point, comma });
});

test.each([
  ['$5', ['USD']],
  ['US$ 5', ['USD']],
  ['5 eur', ['EUR']],
  ['5,00 €', ['EUR']],
  ['Fr. 5', ['CHF']],
  ['5 kr.', ['SEK', 'DKK', 'NOK']],
  ['¥5', ['JPY', 'CNY']],
  ['¥5 JPY', ['JPY']],
  ['CA$5', []],
  ['$5 AUD', []],
])('allows for %s the currencies %j', (cell, currencies) => {
  expect(parsePrice(cell).currencies).toEqual(currencies);
});

test.each([
  ['5', 'EUR', '5.00'],
  ['5.5', 'EUR', '5.50'],
  ['5.5000', 'EUR', '5.50'],
  ['5.555', 'EUR', null],
  ['600.00', 'JPY', '600'],
  ['600.5', 'JPY', null],
])('stores %s %s as %s', (amount, currency, expected) => {
  expect(normalizePrice(amount, currency)).toBe(expected);
});
