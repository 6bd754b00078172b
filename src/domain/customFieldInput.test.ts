import {
  createBlankCustomField,
  isLosslessConversion,
} from './customFieldInput';

const blankField = createBlankCustomField('field');

test.each([
  ['', 'attachment', true],
  ['2,5', 'number', true],
  ['five', 'number', false],
  ['2027-03-01', 'date', true],
  ['2027-02-30', 'date', false],
  ['https://example.com', 'url', true],
  ['ftp://example.com', 'url', false],
  ['2027-03-01', 'text', true],
  ['five', 'attachment', false],
])('converting %j to %s is lossless: %s', (value, type, expected) => {
  expect(isLosslessConversion({ ...blankField, value }, type, ',')).toBe(
    expected,
  );
});

test('converting a field with a file to text is not lossless', () => {
  const field = { ...blankField, type: 'attachment', file: { assetId: 'a' } };

  expect(isLosslessConversion(field, 'text', '.')).toBe(false);
});
