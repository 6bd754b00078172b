import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildLicense, readLibrary } from './builders';
import { flushPromises, renderApp } from './renderApp';
import { openLicense, pressButton } from './screenActions';

const user = userEvent.setup();

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function chooseOption(label, option) {
  await pressButton(user, label);
  fireEvent.press(screen.getByRole('radio', { name: option }));
  await flushPromises();
}

export async function chooseDate(label, date) {
  await pressButton(user, label);
  fireEvent.changeText(screen.getByPlaceholderText('YYYY-MM-DD'), date);
  await pressButton(user, 'Done');
}

export async function dropFiles(testId, ...files) {
  fireEvent(screen.getByTestId(testId), 'drop', files);
  await flushPromises();
}

export async function openNewLicense(options) {
  const result = await renderApp(options);
  await pressButton(user, 'Add license');
  return result;
}

export async function openDetail(license, options = {}) {
  const result = await renderApp({ licenses: [license], ...options });
  await openLicense(user, license.name);
  return result;
}

export async function openEditor(license = buildLicense(), options = {}) {
  const result = await openDetail(license, options);
  // By label, since the sidebar has another button with the text "Edit".
  await user.press(screen.getByLabelText('Edit'));
  await flushPromises();
  return result;
}

/** Presses Save, and resolves to the library's only license. */
export async function saveAndReadLicense(services) {
  await pressButton(user, 'Save');
  const library = await readLibrary(services);
  return library.license[0];
}
