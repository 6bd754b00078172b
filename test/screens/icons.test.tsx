import { screen, userEvent } from '@testing-library/react-native';
import {
  createExternalFile,
  createFakeInstalledApplications,
  PNG_BYTES,
} from '../../dev/fakes/fakeFileServices';
import { createFakeDevice } from '../../dev/fakes/fakeSystem';
import { getAssetPath } from '../../src/files/assetPaths';
import { buildLicense, readLibrary } from '../support/builders';
import {
  dropFiles,
  fillField,
  openEditor,
  openNewLicense,
  saveAndReadLicense,
} from '../support/editorActions';
import { createTestServices, launchApp, renderApp } from '../support/renderApp';
import { pressButton, pressMenuItem } from '../support/screenActions';

const user = userEvent.setup();

function createMacServices() {
  const services = createTestServices({
    device: createFakeDevice({ isMac: true }),
  });
  services.installedApplications = createFakeInstalledApplications(
    services.fileStore,
    ['Brushwork', 'Scribe'],
  );
  return services;
}

function readIcon({ fileStore }, license) {
  return fileStore.readBytes(getAssetPath(fileStore, license.iconAssetId));
}

async function listNamesWithIcon(services) {
  const library = await readLibrary(services);
  return library.license
    .filter(license => license.iconAssetId)
    .map(license => license.name)
    .sort();
}

describe('in the editor', () => {
  test('stores a picked image as the icon', async () => {
    const { services } = await openEditor();
    services.filePicker.queueSelection(
      await createExternalFile(services.fileStore, 'icon.png', PNG_BYTES),
    );

    await pressButton(user, 'Add icon');

    const license = await saveAndReadLicense(services);
    expect(await readIcon(services, license)).toEqual(PNG_BYTES);
  });

  test('refuses a dropped file that is not an image', async () => {
    const { services } = await openEditor();
    const file = await createExternalFile(services.fileStore, 'a.txt', 'ABC');

    await dropFiles('icon-drop-target', file);

    expect(screen.getByText('File type not supported')).toBeOnTheScreen();
  });

  test('removes the icon', async () => {
    const { services } = await openEditor(buildLicense({ iconAssetId: 'a' }));

    await pressButton(user, 'Change icon');
    await pressMenuItem(user, 'Remove icon');

    expect((await saveAndReadLicense(services)).iconAssetId).toBeNull();
  });

  test('offers the icon of a matching application on Mac', async () => {
    const { services } = await openNewLicense({
      services: createMacServices(),
    });
    await fillField('Name', 'brushwork 3');

    await pressButton(user, 'Use its icon');

    const license = await saveAndReadLicense(services);
    expect(await readIcon(services, license)).toEqual(PNG_BYTES);
  });
});

describe('in the list on Mac', () => {
  const licenses = ['Brushwork 3', 'Scribe', 'Querybox'].map(name =>
    buildLicense({ name }),
  );

  test('fills in the icons of all matching licenses', async () => {
    const services = createMacServices();
    await renderApp({ services, licenses });

    await pressButton(user, 'Add icons');

    expect(await listNamesWithIcon(services)).toEqual([
      'Brushwork 3',
      'Scribe',
    ]);
  });

  test('fills in the other icons when one cannot be read', async () => {
    const services = createMacServices();
    const { exportIcon } = services.installedApplications;
    services.installedApplications.exportIcon = bundlePath =>
      bundlePath.includes('Brushwork')
        ? Promise.reject(new Error('The bundle is unreadable'))
        : exportIcon(bundlePath);
    await renderApp({ services, licenses });

    await pressButton(user, 'Add icons');

    expect(await listNamesWithIcon(services)).toEqual(['Scribe']);
  });

  test('does not offer again after the user declines', async () => {
    const services = createMacServices();
    await renderApp({ services, licenses });
    await pressButton(user, 'Close');

    screen.unmount();
    await launchApp(services);

    expect(screen.queryByRole('button', { name: 'Add icons' })).toBeNull();
  });
});
