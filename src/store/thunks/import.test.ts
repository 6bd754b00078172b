import {
  buildCategory,
  buildKey,
  buildLicense,
  readLibrary,
  seedLibrary,
} from '../../../test/support/builders';
import { launchStore } from '../../../test/support/launchStore';
import { importContent, reviewContent } from '../../../test/support/transfer';
import { importLicenses, undoImport } from './import';
import { updateLicenses } from './licenses';

const CSV = 'Name,Key,Category\nAlpha,A1,Design\nBeta,B1,Audio';
const LONG_CSV = [
  'Name',
  ...Array.from({ length: 3000 }, (_, index) => `App ${index}`),
].join('\n');

async function listNames({ services }, type = 'license') {
  const library = await readLibrary(services);
  return library[type].map(record => record.name).sort();
}

describe('importLicenses', () => {
  it('adds nothing when the same file is imported again', async () => {
    const device = await launchStore();
    await importContent(device, CSV);

    const { changes } = await importContent(device, CSV);

    expect(changes).toEqual([]);
  });

  it.each([
    [
      'the same name in another case and the same key',
      'Suite,K1,\nsuite,K1,2025-01-01',
      ['Suite'],
    ],
    [
      'the same name and another key',
      'Suite,K1,\nSuite,K2,',
      ['Suite', 'Suite'],
    ],
    [
      'no key and the same purchase',
      'Font,,2024-05-01\nFont,,2024-05-01',
      ['Font'],
    ],
    [
      'no key and another purchase date',
      'Font,,2024-05-01\nFont,,2025-05-01',
      ['Font', 'Font'],
    ],
  ])('decides on two rows with %s', async (_name, lines, expected) => {
    const device = await launchStore();

    await importContent(device, `Name,Key,Purchase Date\n${lines}`);

    expect(await listNames(device)).toEqual(expected);
  });

  it('uses a category of the same name in another case', async () => {
    const category = buildCategory({ name: 'DESIGN' });
    const device = await launchStore({ categories: [category] });

    await importContent(device, 'Name,Category\nAlpha,Design');

    expect(await readLibrary(device.services)).toMatchObject({
      license: [{ categoryId: category.id }],
      category: [category],
    });
  });

  it('creates no category for a skipped row', async () => {
    const device = await launchStore({
      licenses: [buildLicense({ name: 'Alpha', keys: [buildKey('A1')] })],
    });

    await importContent(device, CSV);

    expect(await listNames(device, 'category')).toEqual(['Audio']);
  });

  it('skips a license that arrived during the review', async () => {
    const device = await launchStore();
    const review = await reviewContent(device, CSV);
    await seedLibrary(device.services, {
      licenses: [buildLicense({ name: 'Alpha', keys: [buildKey('A1')] })],
    });

    await device.store.dispatch(importLicenses(review, new Set()));

    expect(await listNames(device)).toEqual(['Alpha', 'Beta']);
  });

  it('rolls back the rows that it wrote before a cancellation', async () => {
    const device = await launchStore();
    const review = await reviewContent(device, LONG_CSV);
    const controller = new AbortController();
    const task = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(
      device.store.dispatch(importLicenses(review, new Set(), task)),
    ).rejects.toMatchObject({
      code: 'cancelled',
    });

    expect(await listNames(device)).toEqual([]);
  });

  it('refuses to import while a question is open', async () => {
    await expect(
      importContent(await launchStore(), 'Name,Expiry\nA,03/04/2026'),
    ).rejects.toMatchObject({
      code: 'openQuestion',
    });
  });
});

describe('undoImport', () => {
  it('removes only the imported licenses and categories', async () => {
    const library = {
      licenses: [buildLicense()],
      categories: [buildCategory({ name: 'Design' })],
    };
    const device = await launchStore(library);
    const result = await importContent(device, CSV);

    await device.store.dispatch(undoImport(result));

    expect(await readLibrary(device.services)).toMatchObject({
      license: library.licenses,
      category: library.categories,
    });
  });

  it('keeps a license that was edited since, with its category', async () => {
    const device = await launchStore();
    const result = await importContent(device, CSV);
    const { id } = result.rows[0].row.license;
    await device.store.dispatch(
      updateLicenses([id], () => ({ notes: 'Edited' })),
    );

    await device.store.dispatch(undoImport(result));

    expect(await readLibrary(device.services)).toMatchObject({
      license: [{ name: 'Alpha', notes: 'Edited' }],
      category: [{ name: 'Design' }],
    });
  });
});
