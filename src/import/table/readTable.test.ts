import { readContent } from '../../../test/support/transfer';

const listOpenQuestions = ({ questions }) =>
  questions.filter(question => question.answer === null);
const listField = ({ licenses }, field) =>
  licenses.map(license => license[field]);

describe('columns', () => {
  test('takes the name from Item name rather than from a person', async () => {
    const data = await readContent('Full Name,Name,Item name\nAda,Bob,Alpha');

    expect(listField(data, 'name')).toEqual(['Alpha']);
  });

  test('prefers the order total to the retail price', async () => {
    const data = await readContent('Name,Retail price,Total\nAlpha,$99,$49');

    expect(listField(data, 'price')).toEqual(['49.00']);
  });

  test('prefers the retail price to an empty order total', async () => {
    const data = await readContent('Name,Retail price,Total\nAlpha,$99,');

    expect(listField(data, 'price')).toEqual(['99.00']);
  });

  test('keeps a fifth key as a custom field', async () => {
    const { licenses } = await readContent(
      'Name,Key 1,Key 2,Key 3,Key 4,Key 5\nA,1,2,3,4,5',
    );

    expect(licenses[0].customFields).toMatchObject([
      { label: 'Key 5', type: 'text', value: '5' },
    ]);
  });

  test('reads a second key column as the second key', async () => {
    const { licenses } = await readContent('Name,Key,Serial\nA,1,2');

    expect(licenses[0].keys).toMatchObject([
      { keyValue: '1' },
      { keyValue: '2' },
    ]);
  });

  test('imports no password, one-time code or card column', async () => {
    const { licenses } = await readContent(
      'Name,Password,OTPAuth,number(ccnum),PIN(pin)\nA,1,2,3,4',
    );

    expect(licenses[0].customFields).toEqual([]);
  });

  test('skips the items of a password manager that are not licenses', async () => {
    const { failedRows } = await readContent(
      'Title,Type,Password\nBank,Login,x\nAlpha,Software License,',
    );

    expect(failedRows).toEqual([{ rowNumber: 2, reason: 'notLicense' }]);
  });

  test('reads Type as the license type in an ordinary spreadsheet', async () => {
    const data = await readContent(
      'Name,Type,Password\nA,Perpetual,x\nB,Annual,y',
    );

    expect(listField(data, 'licenseType')).toEqual(['oneTime', 'subscription']);
  });

  test('warns about a row that an unquoted comma has shifted', async () => {
    const { warnings } = await readContent('Name,Price\nAlpha,$1,299');

    expect(warnings).toEqual([
      { code: 'extraCells', label: 'Column 3', value: '299' },
    ]);
  });

  test('merges categories that differ only in case', async () => {
    const { categories } = await readContent(
      'Name,Category\nA,Grafik\nB,grafik',
    );

    expect(categories).toMatchObject([{ name: 'Grafik' }]);
  });
});

describe('dates', () => {
  const AMBIGUOUS = 'Name,Purchase Date\nA,03/04/2026';

  test('takes the order from another cell of the column', async () => {
    const data = await readContent(`${AMBIGUOUS}\nB,25/11/2026`);

    expect(listField(data, 'purchaseDate')).toEqual([
      '2026-04-03',
      '2026-11-25',
    ]);
  });

  test('asks when no cell shows the order', async () => {
    expect(listOpenQuestions(await readContent(AMBIGUOUS))).toMatchObject([
      { kind: 'dateOrder', example: '03/04/2026' },
    ]);
  });

  test('asks when cells show both orders', async () => {
    const data = await readContent('Name,Expiry\nA,25/11/2026\nB,11/25/2026');

    expect(listOpenQuestions(data)).toMatchObject([{ kind: 'dateOrder' }]);
  });

  test('applies the answer', async () => {
    const data = await readContent(AMBIGUOUS, {
      answers: { 'dateOrder:1': 'monthFirst' },
    });

    expect(listField(data, 'purchaseDate')).toEqual(['2026-03-04']);
  });

  test.each(['N/A', 'Never', 'Lifetime'])(
    'reads the expiry %s as none, without a warning',
    async cell => {
      expect(await readContent(`Name,Expiry\nA,${cell}`)).toMatchObject({
        licenses: [{ expiryDate: null, customFields: [] }],
        warnings: [],
      });
    },
  );
});

describe('prices', () => {
  test('takes the separator from another cell of the column', async () => {
    const data = await readContent('Name;Price\nA;1.299\nB;19,95');

    expect(listField(data, 'price')).toEqual(['1299.00', '19.95']);
  });

  test('asks when no cell shows the separator', async () => {
    expect(
      listOpenQuestions(await readContent('Name,Price\nA,1.500')),
    ).toMatchObject([{ kind: 'decimalSeparator' }]);
  });

  test('reads a separator in yen as grouping', async () => {
    const data = await readContent('Name,Price\nA,"¥6,000 JPY"');

    expect(listField(data, 'price')).toEqual(['6000']);
  });

  test.each([
    ['Price', '20', 'EUR', 'EUR'],
    ['Price', '$20', 'EUR', 'USD'],
    ['Price', '20 kr', 'NOK', 'NOK'],
    ['Price (GBP)', '20', 'EUR', 'GBP'],
  ])(
    'reads %s %s with default %s as %s',
    async (header, cell, defaultCurrency, expected) => {
      const data = await readContent(`Name,${header}\nA,${cell}`, {
        defaultCurrency,
      });

      expect(listField(data, 'currency')).toEqual([expected]);
    },
  );

  test('asks when the default currency does not fit the symbol', async () => {
    expect(
      listOpenQuestions(await readContent('Name,Price\nA,20 kr')),
    ).toMatchObject([{ kind: 'currency', choices: ['SEK', 'DKK', 'NOK'] }]);
  });
});

test('gives all rows the chosen period when no column has one', async () => {
  const { licenses } = await readContent('Name\nA', {
    answers: { licenseType: 'monthly' },
  });

  expect(licenses[0]).toMatchObject({
    licenseType: 'subscription',
    billingPeriod: 'monthly',
  });
});

test.each([
  ['unreadableDate', 'Expiry', '30/02/2027'],
  ['expiryBeforePurchase', 'Expiry', '2020-01-01'],
  ['unsupportedCurrency', 'Price', 'CA$20'],
  ['unreadablePrice', 'Price', 'ask sales'],
  ['unreadableValue', 'Payment Cycle', 'Quarterly'],
  ['unreadableValue', 'Website', 'see email'],
  ['dateMissing', 'Auto Renew', 'yes'],
  ['keyTooLong', 'Key', 'K'.repeat(2001)],
])(
  'keeps a cell as a custom field and warns of %s in %s',
  async (code, label, value) => {
    const data = await readContent(
      `Name,Purchase Date,${label}\nA,2026-01-01,${value}`,
    );

    expect(data).toMatchObject({
      licenses: [{ customFields: [{ label, value }] }],
      warnings: [{ code, label, value }],
    });
  },
);

test.each([
  ['nameMissing', ',note'],
  ['nameTooLong', 'N'.repeat(201)],
  ['nameMissing', '-----'],
  ['totalRow', 'Total,$120.50'],
  ['repeatedHeader', 'Name,Notes'],
  ['licenseTooLarge', `A,${'n'.repeat(500_000)}`],
])('skips a row with %s', async (reason, line) => {
  const { failedRows } = await readContent(`Name,Notes\n${line}`);

  expect(failedRows).toEqual([{ rowNumber: 2, reason }]);
});

test('reads a row that renews automatically and has no type as a subscription', async () => {
  const { licenses } = await readContent(
    'Name,Expiration,Auto Renews\nA,2027-03-01,yes',
  );

  expect(licenses[0]).toMatchObject({
    licenseType: 'subscription',
    autoRenews: true,
  });
});
