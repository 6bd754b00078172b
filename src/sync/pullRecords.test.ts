import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { queryDatabase, seedLibrary } from '../../test/support/builders';
import { getCommitSize } from './pullRecords';

test.each([
  [100, 2000],
  [30_000, 3000],
])(
  'a library of %i licenses commits %i pulled records at once',
  async (licenseCount, expectedSize) => {
    const services = createFakeServices();
    await seedLibrary(services, {});
    await queryDatabase(
      services,
      `WITH RECURSIVE ids (id) AS
         (SELECT 1 UNION ALL SELECT id + 1 FROM ids WHERE id < ${licenseCount})
       INSERT INTO records
       SELECT 'license', id, 0, 0, 0, 'v1', '[]', '{}', NULL FROM ids`,
    );

    expect(await getCommitSize(services.database)).toBe(expectedSize);
  },
);
