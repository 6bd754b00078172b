import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { buildLicense } from '../support/builders';
import { fillField, saveAndReadLicense } from '../support/editorActions';
import {
  advanceTime,
  createTestServices,
  flushPromises,
  renderApp,
} from '../support/renderApp';
import {
  openDestination,
  openLicense,
  pressButton,
} from '../support/screenActions';
import { pickImportFile, readFixture } from '../support/transfer';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Includes the transfer functions of the file system libraries. */
const TYPESCRIPT_NETWORK_API =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|prefetch|downloadFile(Async)?|uploadFiles|react-native-blob-util)\b/;
const SWIFT_NETWORK_API =
  /\b(URLSession|URLRequest|NSURLConnection|NWConnection|WKWebView)\b/;

const LICENSE = buildLicense({ websiteUrl: 'https://example.com' });

function listMatchingSources(directory, fileNamePattern, contentPattern) {
  return readdirSync(directory, { recursive: true })
    .filter(path => fileNamePattern.test(path) && !path.includes('.test.'))
    .filter(path =>
      contentPattern.test(readFileSync(`${directory}/${path}`, 'utf8')),
    );
}

test('has no TypeScript that names a network API', () => {
  expect(listMatchingSources('src', /\.tsx?$/, TYPESCRIPT_NETWORK_API)).toEqual(
    [],
  );
});

test.each(['modules', 'ios/Keyfolio'])(
  'has no Swift in %s that names a network API besides CloudKit',
  directory => {
    expect(
      listMatchingSources(directory, /\.swift$/, SWIFT_NETWORK_API),
    ).toEqual([]);
  },
);

describe('the running app', () => {
  const sendRequest = jest.fn();

  beforeEach(() => {
    sendRequest.mockClear();
    NETWORK_GLOBALS.forEach(name => (globalThis[name] = sendRequest));
  });

  test('sends no request while a license is opened, edited and synced', async () => {
    const services = createTestServices();
    const cloud = services.syncStore.signIn(services.fileStore);
    const { user } = await renderApp({ services, licenses: [LICENSE] });

    await openLicense(user, LICENSE.name);
    await user.press(screen.getByLabelText('Edit'));
    await flushPromises();
    await fillField('Vendor', 'Edited');
    await saveAndReadLicense(services);
    await advanceTime(services, 60_000);

    expect(cloud.records.get(`license_${LICENSE.id}`).body).toContain('Edited');
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('sends no request during an import', async () => {
    const app = await renderApp();

    await pickImportFile(app, 'BundleHunt', readFixture('bundlehunt'));
    await screen.findByText('Import 4 licenses');
    await pressButton(app.user, 'Import 4 licenses');

    await screen.findByText('Done');
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('sends no request during a backup', async () => {
    const { user } = await renderApp({ licenses: [LICENSE] });

    await openDestination(user, 'Import & export');
    await pressButton(user, /^Full backup,/);
    await pressButton(user, 'Export');

    await screen.findByText('Export complete');
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('loads no remote image for a license with a website', async () => {
    const { user } = await renderApp({ licenses: [LICENSE] });

    await openLicense(user, LICENSE.name);

    const remoteImages = screen.UNSAFE_root.findAll(node =>
      /^https?:/.test(node.props.source?.uri ?? ''),
    );
    expect(remoteImages).toHaveLength(0);
  });
});
