import { range } from 'es-toolkit/math';
import {
  createExternalFile,
  PNG_BYTES,
} from '../../dev/fakes/fakeFileServices';
import { createBlankLicense } from '../../src/domain/license';
import { stageFile, stageIconFile } from '../../src/files/stageFile';
import { selectLicense } from '../../src/store/selectors/library';
import {
  loadRevisions,
  purgeDeletedLicenses,
  restoreDeletedLicenses,
  restoreRevision,
} from '../../src/store/thunks/history';
import { undoImport } from '../../src/store/thunks/import';
import {
  deleteLicenses,
  saveLicense,
  updateLicenses,
} from '../../src/store/thunks/licenses';
import {
  buildCategory,
  buildKey,
  buildLicense,
  seedLibrary,
} from '../support/builders';
import { launchStore } from '../support/launchStore';
import { buildZip, exportBytes, importContent } from '../support/transfer';
import { addFile } from '../sync/syncDevice';
import { createRepeatableServices } from './failureInjection';

/** More rows than one INSERT statement holds. */
const BULK_IDS = range(501).map(index => `bulk-${index}`);

async function buildLicenseWithFile(services, id, name = id) {
  const attachments = [await addFile(services, `${name}-file`)];
  return buildLicense({ id, name, attachments });
}

async function launchWithLibrary(services, otherLicenses = []) {
  const licenses = [
    await buildLicenseWithFile(services, 'alpha'),
    await buildLicenseWithFile(services, 'beta'),
    ...otherLicenses,
  ];
  const categories = [buildCategory({ id: 'tools' })];
  return launchStore({ services, licenses, categories });
}

function launchWithBulkLibrary(services) {
  const licenses = BULK_IDS.map(id => buildLicense({ id }));
  return launchWithLibrary(services, licenses);
}

/** The backup replaces `alpha`, revives `beta` and adds `gamma`. */
async function prepareRestore(services) {
  const source = createRepeatableServices('source');
  source.clock.advanceTime(60_000);
  await seedLibrary(source, {});
  const licenses = [
    await buildLicenseWithFile(source, 'alpha', 'alpha-2'),
    await buildLicenseWithFile(source, 'beta'),
    await buildLicenseWithFile(source, 'gamma'),
  ];
  const categories = [buildCategory({ id: 'design', name: 'Design' })];
  const backup = await exportBytes(
    await launchStore({ services: source, licenses, categories }),
    'backup',
  );
  const device = await launchWithLibrary(services);
  await device.store.dispatch(deleteLicenses(['beta']));
  const restoreBackup = () =>
    importContent(device, backup, { formatId: 'keyfolio' });
  return { store: device.store, action: restoreBackup };
}

/** Each prepares a device, and returns its store and the user's action. */
export const LOCAL_SCENARIOS = {
  async 'saving a new license with a file and an icon'(services) {
    const { store } = await launchWithLibrary(services);
    const { fileStore } = services;
    const file = await createExternalFile(fileStore, 'a.lic', 'key file');
    const icon = await createExternalFile(fileStore, 'a.png', PNG_BYTES);
    const baseline = createBlankLicense('new', '2027-01-01T00:00:00.000Z');

    async function action() {
      const keyFields = { id: 'key', file: await stageFile(services, file) };
      const edited = {
        ...baseline,
        name: 'New',
        keys: [buildKey('NEW-1', keyFields)],
        iconAssetId: await stageIconFile(services, icon),
      };
      await store.dispatch(saveLicense({ baseline, edited }));
    }
    return { store, action };
  },

  async 'saving an edit that replaces a file'(services) {
    const { store } = await launchWithLibrary(services);
    const file = await createExternalFile(services.fileStore, 'b.pdf', 'text');
    const baseline = selectLicense(store.getState(), 'alpha');

    async function action() {
      const attachments = [await stageFile(services, file)];
      const edited = { ...baseline, name: 'Edited', attachments };
      await store.dispatch(saveLicense({ baseline, edited }));
    }
    return { store, action };
  },

  async 'assigning a category in bulk'(services) {
    const { store } = await launchWithBulkLibrary(services);
    const thunk = updateLicenses(BULK_IDS, () => ({ categoryId: 'tools' }));
    return { store, action: () => store.dispatch(thunk) };
  },

  async 'deleting in bulk'(services) {
    const { store } = await launchWithBulkLibrary(services);
    const thunk = deleteLicenses(['alpha', ...BULK_IDS]);
    return { store, action: () => store.dispatch(thunk) };
  },

  async 'importing a CSV file'(services) {
    const device = await launchWithLibrary(services);
    const lines = BULK_IDS.map(id => `${id},KEY-${id},Games`);
    const csv = ['Name,Key,Category', ...lines].join('\n');
    return { store: device.store, action: () => importContent(device, csv) };
  },

  async 'importing a 1PUX archive with attachments'(services) {
    const device = await launchWithLibrary(services);
    const items = ['one', 'two'].map(documentId => ({
      categoryUuid: '100',
      overview: { title: documentId, tags: ['Games'] },
      details: { documentAttributes: { documentId, fileName: 'a.pdf' } },
    }));
    const archive = buildZip({
      'export.data': JSON.stringify({ accounts: [{ vaults: [{ items }] }] }),
      'files/one__a.pdf': 'first',
      'files/two__a.pdf': 'second',
    });
    const action = () => importContent(device, archive, { formatId: '1pux' });
    return { store: device.store, action };
  },

  'restoring a backup': prepareRestore,

  async 'undoing the restore of a backup'(services) {
    const { store, action: restoreBackup } = await prepareRestore(services);
    const result = await restoreBackup();
    return { store, action: () => store.dispatch(undoImport(result)) };
  },

  async 'restoring an earlier version'(services) {
    const { store } = await launchWithLibrary(services);
    await store.dispatch(
      updateLicenses(['alpha'], () => ({ attachments: [] })),
    );
    const [{ id }] = await store.dispatch(loadRevisions('alpha'));
    return { store, action: () => store.dispatch(restoreRevision(id)) };
  },

  async 'restoring deleted licenses'(services) {
    const { store } = await launchWithLibrary(services);
    await store.dispatch(deleteLicenses(['alpha', 'beta']));
    const thunk = restoreDeletedLicenses(['alpha', 'beta']);
    return { store, action: () => store.dispatch(thunk) };
  },

  async 'deleting permanently'(services) {
    const { store } = await launchWithLibrary(services);
    await store.dispatch(deleteLicenses(['alpha', 'beta']));
    const thunk = purgeDeletedLicenses(['alpha', 'beta']);
    return { store, action: () => store.dispatch(thunk) };
  },
};
