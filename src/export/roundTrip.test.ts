import { sortBy } from 'es-toolkit/array';
import Decimal from 'decimal.js';
import fc from 'fast-check';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  buildCategory,
  buildLicense,
  readLibrary,
} from '../../test/support/builders';
import { launchStore } from '../../test/support/launchStore';
import {
  exportBytes,
  reviewContent,
  storeTestFile,
} from '../../test/support/transfer';
import { licenseSchema, normalizeKeyValue } from '../domain/license';
import { CURRENCIES, getFractionDigitCount } from '../domain/money';
import { importLicenses } from '../store/thunks/import';

const RUN_OPTIONS = { seed: 4, numRuns: 40 };

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'",;\t\n\r =+-@\'\\\uFEFF'),
);
const anyText = fc.oneof(
  fc.string({ unit: character, minLength: 1 }),
  fc.constantFrom('N/A', 'name', '000123'),
);
const date = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('2200-01-01'),
    noInvalidDate: true,
  })
  .map(instant => instant.toISOString().slice(0, 10));

function createLicenseArbitrary(text) {
  const optionalText = fc.option(text);
  const file = fc.constant(null);
  const key = fc.record({
    id: fc.uuid(),
    label: optionalText,
    keyValue: text.map(normalizeKeyValue).filter(Boolean),
    file,
  });
  const customField = fc.oneof(
    ...Object.entries({
      text,
      date,
      number: fc.integer().map(String),
      url: fc.webUrl(),
      attachment: file,
    }).map(([type, value]) =>
      fc.record({
        id: fc.uuid(),
        label: text,
        type: fc.constant(type),
        value: fc.option(value),
        file,
      }),
    ),
  );
  const money = fc
    .tuple(fc.nat(), fc.constantFrom(...CURRENCIES), fc.boolean())
    .map(([cents, currency, hasPrice]) => ({
      price: hasPrice
        ? new Decimal(`${cents}e-2`).toFixed(getFractionDigitCount(currency))
        : null,
      currency,
    }));
  const fields = fc.record({
    name: text,
    vendor: optionalText,
    version: optionalText,
    purchaseDate: fc.option(date),
    licenseType: fc.constantFrom('oneTime', 'subscription'),
    billingPeriod: fc.option(fc.constantFrom('monthly', 'yearly')),
    expiryDate: fc.option(date),
    autoRenews: fc.boolean(),
    updateMode: fc.constantFrom('lifetime', 'untilDate', 'none'),
    updatesUntil: fc.option(date),
    licenseeName: optionalText,
    licenseeEmail: optionalText,
    orderNumber: optionalText,
    websiteUrl: fc.option(fc.webUrl()),
    notes: optionalText,
    keys: fc.array(key, { maxLength: 4 }),
    customFields: fc.array(customField, { maxLength: 3 }),
  });
  return fc
    .tuple(fields, money)
    .map(parts => buildLicense(Object.assign({}, ...parts)))
    .filter(license => licenseSchema.safeParse(license).success);
}

function createLibraryArbitrary(text, extraFields = {}) {
  return fc
    .tuple(
      fc.array(createLicenseArbitrary(text), { minLength: 1, maxLength: 5 }),
      text,
    )
    .map(([licenses, name]) => {
      const category = buildCategory({ name, ...extraFields });
      return {
        categories: [category],
        licenses: licenses.map(license => ({
          ...license,
          ...extraFields,
          categoryId: category.id,
          keys: license.keys.map(key => ({ ...key, ...extraFields })),
        })),
      };
    });
}

async function transferLibrary(source, format) {
  const target = await launchStore();
  const review = await reviewContent(
    target,
    await exportBytes(source, format),
    { formatId: 'keyfolio' },
  );
  const allRowNumbers = new Set(review.rows.map(({ row }) => row.rowNumber));
  await target.store.dispatch(importLicenses(review, allRowNumbers));
  return target;
}

/** Returns the library in a fixed order, without the fields in `omittedFields`. */
async function describeLibrary({ services }, omittedFields = []) {
  const { license, category } = await readLibrary(services);
  const describeRecord = record =>
    JSON.stringify(record, (name, value) =>
      omittedFields.includes(name) ? undefined : value,
    );
  return [...license, ...category]
    .map(record => JSON.parse(describeRecord(record)))
    .map(record =>
      Object.fromEntries(sortBy(Object.entries(record), [([name]) => name])),
    )
    .sort((left, right) =>
      JSON.stringify(left) < JSON.stringify(right) ? -1 : 1,
    );
}

const LATER_FIELDS = { addedLater: { seats: [1, 'two'] } };

test('CSV returns every field that it carries, with LF line ends', async () => {
  const text = anyText.map(value => value.replace(/\r\n?/g, '\n'));
  const omittedFields = ['id', 'categoryId', 'createdAt', 'colorHex'];

  await fc.assert(
    fc.asyncProperty(createLibraryArbitrary(text), async library => {
      const source = await launchStore(library);

      const target = await transferLibrary(source, 'csv');

      expect(await describeLibrary(target, omittedFields)).toEqual(
        await describeLibrary(source, omittedFields),
      );
    }),
    RUN_OPTIONS,
  );
});

test('JSON returns every field but the ids, those of later releases included', async () => {
  await fc.assert(
    fc.asyncProperty(
      createLibraryArbitrary(anyText, LATER_FIELDS),
      async library => {
        const source = await launchStore(library);

        const target = await transferLibrary(source, 'json');

        expect(await describeLibrary(target, ['id'])).toEqual(
          await describeLibrary(source, ['id']),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('a backup returns the same library with identical files', async () => {
  const listAssets = ({ services }) =>
    new Map(
      [...services.fileStore.files].filter(([path]) =>
        path.startsWith('/library'),
      ),
    );

  await fc.assert(
    fc.asyncProperty(
      createLibraryArbitrary(anyText, LATER_FIELDS),
      anyText,
      fc.uint8Array(),
      async (library, title, bytes) => {
        const services = createFakeServices();
        const storeFile = () => storeTestFile(services, title, bytes);
        for (const license of library.licenses) {
          license.iconAssetId = (await storeFile()).assetId;
          license.attachments = [await storeFile()];
          for (const key of license.keys) {
            key.file = await storeFile();
          }
        }
        const source = await launchStore({ services, ...library });

        const target = await transferLibrary(source, 'backup');

        expect([await describeLibrary(target), listAssets(target)]).toEqual([
          await describeLibrary(source),
          listAssets(source),
        ]);
      },
    ),
    RUN_OPTIONS,
  );
});
