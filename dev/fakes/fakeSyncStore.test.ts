import { range } from 'es-toolkit/math';
import { createFakeCloud } from './fakeCloud';
import { createFakeSyncStore, RATE_LIMIT_MS } from './fakeSyncStore';
import { createMemoryFileStore } from './memoryFileStore';

function connectStore(cloudOptions) {
  const cloud = createFakeCloud(cloudOptions);
  const fileStore = createMemoryFileStore();
  cloud.createZone();
  return { cloud, fileStore, store: createFakeSyncStore({ cloud, fileStore }) };
}

const buildChange = (name, body = 'body') => ({ name, body, changeTag: null });
const buildChanges = (count, body) =>
  range(count).map(index => buildChange(`record-${index}`, body));
const listNames = page => page.records.map(record => record.name);

test('has no account by default', async () => {
  expect(await createFakeSyncStore().getAccountStatus()).toEqual({
    status: 'unavailable',
  });
});

test('replaces a record only under its current change tag', async () => {
  const { store } = connectStore();
  const [{ changeTag }] = await store.pushChanges([buildChange('a', 'first')]);

  const [saved] = await store.pushChanges([
    { name: 'a', body: 'second', changeTag },
  ]);
  const [stale] = await store.pushChanges([
    { name: 'a', body: 'third', changeTag },
  ]);

  expect(saved.status).toBe('saved');
  expect(stale).toMatchObject({
    status: 'conflict',
    serverRecord: { body: 'second' },
  });
});

test('reports a conflict for the tag of a record that it lacks', async () => {
  const { store } = connectStore();

  const results = await store.pushChanges([
    { ...buildChange('a'), changeTag: 'old' },
  ]);

  expect(results).toEqual([{ status: 'conflict' }]);
});

test('returns changes in pages that are not in write order', async () => {
  const { store } = connectStore({ pageSize: 2 });
  await store.pushChanges(['a', 'b', 'c'].map(name => buildChange(name)));

  const first = await store.pullChanges(null);
  const second = await store.pullChanges(first.changeToken);

  expect([first, second].map(listNames)).toEqual([['b', 'a'], ['c']]);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
});

test.each([
  ['401 records', buildChanges(401)],
  ['over 2 MB', buildChanges(3, 'x'.repeat(700_000))],
])('refuses a request of %s', async (_title, changes) => {
  await expect(connectStore().store.pushChanges(changes)).rejects.toMatchObject(
    {
      code: 'limitExceeded',
    },
  );
});

test('fails a record of over 1 MB', async () => {
  const { store } = connectStore();

  const results = await store.pushChanges(buildChanges(1, 'é'.repeat(500_001)));

  expect(results).toMatchObject([{ failure: { code: 'limitExceeded' } }]);
});

test.each([
  ['offline', { code: 'offline' }],
  ['refused', { code: 'refused' }],
  ['slow', { code: 'timeout' }],
  ['rateLimited', { code: 'rateLimited', retryAfterMs: RATE_LIMIT_MS }],
])('fails one request as %s', async (failure, expected) => {
  const { store } = connectStore();

  store.failNext(failure);

  await expect(store.pullChanges(null)).rejects.toMatchObject(expected);
  await expect(store.pullChanges(null)).resolves.toBeDefined();
});

test('saves a push whose acknowledgment is lost', async () => {
  const { cloud, store } = connectStore();
  store.failNext('lostAcknowledgment');

  await expect(store.pushChanges([buildChange('a')])).rejects.toBeDefined();

  expect(cloud.records.has('a')).toBe(true);
});

test('saves the rest of a push that fails in part', async () => {
  const { store } = connectStore();
  store.failNext('partialFailure');

  const results = await store.pushChanges(buildChanges(2));

  expect(results.map(result => result.status)).toEqual(['failed', 'saved']);
});

test('saves nothing while the account is full', async () => {
  const { cloud, store } = connectStore();
  cloud.setFull(true);

  const results = await store.pushChanges(buildChanges(1));

  expect(results).toMatchObject([{ failure: { code: 'quotaExceeded' } }]);
});

test.each([
  ['tokenExpired', ({ cloud }) => cloud.expireTokens()],
  ['zoneMissing', ({ cloud }) => cloud.removeZone('zoneMissing')],
  ['zoneDeleted', ({ cloud }) => cloud.removeZone('zoneDeleted')],
  ['refused', ({ store, fileStore }) => store.signIn(fileStore)],
])('rejects the next pull with %s', async (code, changeCloud) => {
  const connection = connectStore();
  const { changeToken } = await connection.store.pullChanges(null);

  changeCloud(connection);

  await expect(connection.store.pullChanges(changeToken)).rejects.toMatchObject(
    {
      code,
    },
  );
});

test('returns the bytes of an uploaded asset', async () => {
  const { fileStore, store } = connectStore();
  await fileStore.writeBytes('/library/a', Uint8Array.of(0, 255));
  await store.putAsset('a', '/library/a');

  await store.getAsset('a', '/temporary/a');

  expect(fileStore.files.get('/temporary/a')).toEqual(Uint8Array.of(0, 255));
});

test('lists a deleted asset as deleted', async () => {
  const { cloud, store } = connectStore();
  cloud.saveAsset('a', Uint8Array.of(1));

  await store.deleteAssets(['a']);

  expect(await store.pullChanges(null)).toMatchObject({
    storedAssetIds: [],
    deletedAssetIds: ['a'],
  });
});
