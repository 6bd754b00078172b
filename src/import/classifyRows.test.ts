import { readContent } from '../../test/support/transfer';

test.each([
  [
    'the same name in another case and the same key',
    'Suite,K1,\nsuite,K1,',
    'duplicateInFile',
  ],
  ['the same name and another key', 'Suite,K1,\nSuite,K2,', 'new'],
  [
    'no key and the same purchase date',
    'Fonts,,2024-05-01\nFonts,,2024-05-01',
    'duplicateInFile',
  ],
  [
    'no key and another purchase date',
    'Fonts,,2024-05-01\nFonts,,2025-05-01',
    'new',
  ],
  [
    'the key N/A and another purchase date',
    'Fonts,N/A,2024-05-01\nFonts,N/A,2025-05-01',
    'new',
  ],
])(
  'classifies a second row with %s',
  async (_description, rows, expectedStatus) => {
    const { statuses } = await readContent(`Name,Key,Purchase Date\n${rows}`);

    expect(statuses).toEqual(['new', expectedStatus]);
  },
);
