import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createExternalFile } from '../../dev/fakes/fakeFileServices';
import { buildLicense } from '../support/builders';
import {
  chooseDate,
  chooseOption,
  dropFiles,
  fillField,
  openEditor,
  saveAndReadLicense,
} from '../support/editorActions';
import { pressButton } from '../support/screenActions';

const user = userEvent.setup();

const seats = { id: 'a', label: 'Seats', type: 'text', value: '5', file: null };
const plan = { id: 'b', label: 'Plan', type: 'text', value: 'Pro', file: null };

function openFields(...customFields) {
  return openEditor(buildLicense({ customFields }));
}

async function saveAndReadFields(services) {
  return (await saveAndReadLicense(services)).customFields;
}

test('adds a date field', async () => {
  const { services } = await openFields();

  await pressButton(user, 'Add field');
  await fillField('Name of field 1', 'Audit');
  await chooseOption('Type of field 1', 'Date');
  await chooseDate('Value of field 1', '2027-03-01');

  expect(await saveAndReadFields(services)).toMatchObject([
    { label: 'Audit', type: 'date', value: '2027-03-01' },
  ]);
});

test('takes a dropped file in an attachment field', async () => {
  const { services } = await openFields({
    ...plan,
    type: 'attachment',
    value: null,
  });
  const file = await createExternalFile(services.fileStore, 'plan.txt', 'Pro');

  await dropFiles('field-1-drop-target', file);

  const [field] = await saveAndReadFields(services);
  expect(field.file).toMatchObject({ fileName: 'plan.txt', sizeBytes: 3 });
});

test('changes the type without asking when the value fits', async () => {
  const { services } = await openFields(seats);

  await chooseOption('Type of field 1', 'Number');

  expect(await saveAndReadFields(services)).toEqual([
    { ...seats, type: 'number' },
  ]);
});

test('clears a value that does not fit the type once confirmed', async () => {
  const { services } = await openFields(plan);

  await chooseOption('Type of field 1', 'Number');
  await pressButton(user, 'Change type');

  expect(await saveAndReadFields(services)).toEqual([
    { ...plan, type: 'number', value: null },
  ]);
});

test('keeps the type and value when the change is cancelled', async () => {
  const { services } = await openFields(plan);

  await chooseOption('Type of field 1', 'Number');
  await pressButton(user, 'Cancel');

  expect(await saveAndReadFields(services)).toEqual([plan]);
});

test('rejects a URL that is not http or https', async () => {
  await openFields({ ...plan, type: 'url', value: null });

  await fillField('Value of field 1', 'ftp://example.com');
  await pressButton(user, 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/starts with https/);
});

test('requires a name for a field with a value', async () => {
  await openFields(plan);

  await fillField('Name of field 1', '');
  await pressButton(user, 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Give this field a name.',
  );
});

test('removes the chosen field and keeps the others', async () => {
  const { services } = await openFields(seats, plan);

  await pressButton(user, 'Remove field 1');

  expect(await saveAndReadFields(services)).toEqual([plan]);
});

test('moves a field together with its unsaved input', async () => {
  const { services } = await openFields(seats, plan);
  await fillField('Value of field 1', '6');

  fireEvent(
    screen.getByRole('button', { name: 'Reorder Field 1' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveDown' } },
  );

  expect(await saveAndReadFields(services)).toEqual([
    plan,
    { ...seats, value: '6' },
  ]);
});
