import { fireEvent, screen } from '@testing-library/react-native';
import * as licenseRowModule from '../../src/components/LicenseRow/LicenseRow';
import { buildLicense } from '../support/builders';
import { fillField } from '../support/editorActions';
import { flushPromises, renderApp } from '../support/renderApp';
import {
  listRowNames,
  openLicense,
  pressButton,
} from '../support/screenActions';

/** Wide enough for the list to stay on screen beside the editor. */
const TABLET_WIDTH = 1280;

const licenseRowSpy = jest.spyOn(licenseRowModule, 'LicenseRow');

function buildLicenses(names) {
  return names.map(name => buildLicense({ name }));
}

function buildNumberedLicenses(licenseCount) {
  return buildLicenses(
    Array.from({ length: licenseCount }, (_, index) => `Editor ${index + 1}`),
  );
}

/** Returns the name in each row render that `action` causes. */
async function listRenderedNames(action) {
  licenseRowSpy.mockClear();
  await action();
  return licenseRowSpy.mock.calls.map(([props]) => props.name);
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushPromises();
}

test('a keystroke that keeps the results renders no row', async () => {
  await renderApp({ licenses: buildNumberedLicenses(5) });
  await typeQuery('e');

  const names = await listRenderedNames(() => typeQuery('ed'));

  expect(names).toEqual([]);
});

test('a keystroke that removes the last row renders only the new last row', async () => {
  await renderApp({
    licenses: buildLicenses(['Editor 1', 'Editor 2', 'Editor 3', 'Zoom']),
  });

  const names = await listRenderedNames(() => typeQuery('e'));

  expect(names).toEqual(['Editor 3']);
});

test('a keystroke that removes a middle row renders no row', async () => {
  await renderApp({
    licenses: buildLicenses(['Editor', 'Mail', 'Notes', 'Viewer']),
  });

  const names = await listRenderedNames(() => typeQuery('e'));

  expect(names).toEqual([]);
});

test('a keystroke in a large library renders each visible row at most once', async () => {
  await renderApp({ licenses: buildNumberedLicenses(1000) });

  const names = await listRenderedNames(() => typeQuery('7'));

  expect(names).toContain('Editor 7');
  expect(names.length).toBeLessThanOrEqual(listRowNames().length);
});

test('saving a license renders only its row', async () => {
  const { user } = await renderApp({
    licenses: buildNumberedLicenses(5),
    width: TABLET_WIDTH,
  });
  await openLicense(user, 'Editor 3');
  await user.press(screen.getByLabelText('Edit'));
  await fillField('Name', 'Editor 3 Pro');

  const names = await listRenderedNames(() => pressButton(user, 'Save'));

  expect([...new Set(names)]).toEqual(['Editor 3 Pro']);
});
