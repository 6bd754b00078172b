import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { CodedError } from '../../src/domain/errors';
import {
  buildCategory,
  buildKey,
  buildLicense,
  buildSubscription,
  queryDatabase,
  readLibrary,
  seedLibrary,
} from '../support/builders';
import {
  chooseDate,
  chooseOption,
  fillField,
  openEditor,
  openNewLicense,
  saveAndReadLicense,
} from '../support/editorActions';
import { renderApp } from '../support/renderApp';
import {
  openLicense,
  pressButton,
  pressChip,
  pressMenuItem,
  sendMenuCommand,
} from '../support/screenActions';

const user = userEvent.setup();

describe('saving', () => {
  test('stores every field of a new license', async () => {
    const { services } = await openNewLicense();
    await fillField('Name', 'Brushwork');
    await fillField('Vendor', 'Northlight');
    await fillField('Version', '3.2');
    await fillField('Key 1', '0042-ABCD');
    await fillField('Label of key 1', 'Laptop');
    await chooseOption('Updates included', 'Until a date');
    await chooseDate('Updates until', '2027-06-01');
    await chooseOption('License type', 'Subscription');
    await chooseOption('Billing period', 'Monthly');
    await fillField('Price', '5.5');
    await chooseOption('Currency', 'EUR');
    await chooseDate('Purchase date', '2026-12-20');
    await chooseDate('Expiry date', '2027-01-20');
    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    await fillField('Licensed to', 'Ada');
    await fillField('License email', 'ada@example.com');
    await fillField('Order number', '00017');
    await fillField('Website', 'https://example.com');
    await fillField('Notes', 'Two seats');

    expect(await saveAndReadLicense(services)).toMatchObject({
      name: 'Brushwork',
      vendor: 'Northlight',
      version: '3.2',
      keys: [{ keyValue: '0042-ABCD', label: 'Laptop' }],
      updateMode: 'untilDate',
      updatesUntil: '2027-06-01',
      licenseType: 'subscription',
      billingPeriod: 'monthly',
      price: '5.50',
      currency: 'EUR',
      purchaseDate: '2026-12-20',
      expiryDate: '2027-01-20',
      autoRenews: true,
      licenseeName: 'Ada',
      licenseeEmail: 'ada@example.com',
      orderNumber: '00017',
      websiteUrl: 'https://example.com',
      notes: 'Two seats',
    });
  });

  test('writes no new version when nothing was edited', async () => {
    const license = buildLicense({
      price: '5.5',
      currency: 'EUR',
      keys: [buildKey('ABC', { activations: 2 })],
      customFields: [
        { id: 'f', label: 'Seats', type: 'number', value: '2.0', file: null },
      ],
    });
    const { services } = await openEditor(license);

    expect(await saveAndReadLicense(services)).toEqual(license);
    expect(
      await queryDatabase(services, 'SELECT * FROM license_revisions'),
    ).toEqual([]);
  });

  test('keeps a change that arrived while the form was open', async () => {
    const license = buildLicense();
    const { services } = await openEditor(license);
    await fillField('Notes', 'Two seats');

    await seedLibrary(services, { licenses: [{ ...license, version: '6' }] });

    expect(await saveAndReadLicense(services)).toMatchObject({
      notes: 'Two seats',
      version: '6',
    });
  });

  test('shows a failed write and keeps the input', async () => {
    const { services } = await openNewLicense();
    await fillField('Name', 'Brushwork');
    services.database.runTransaction = () =>
      Promise.reject(new CodedError('diskFull', 'The disk is full'));

    await pressButton(user, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/enough storage/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Brushwork');
  });

  test('names the limit when the license is too large', async () => {
    await openEditor();

    await fillField('Notes', 'a'.repeat(500_001));
    await pressButton(user, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/more than 500 KB/);
  });

  test('saves on the menu command', async () => {
    const { services } = await openEditor();
    await fillField('Version', '6');

    await sendMenuCommand(services, 'save');

    expect((await readLibrary(services)).license[0].version).toBe('6');
  });
});

describe('a new license', () => {
  test('starts with the default currency', async () => {
    await openNewLicense({ settings: { defaultCurrency: 'SEK' } });

    expect(
      screen.getByRole('button', { name: 'Currency' }),
    ).toHaveAccessibilityValue({ text: 'SEK' });
  });

  test('starts in the category that the list shows', async () => {
    const category = buildCategory();
    await renderApp({
      categories: [category],
      licenses: [buildLicense({ categoryId: category.id })],
    });

    await pressChip(user, 'Dev Tools');
    await pressButton(user, 'Add license');

    expect(
      screen.getByRole('button', { name: 'Category' }),
    ).toHaveAccessibilityValue({ text: 'Dev Tools' });
  });

  test('takes a category that is created in place', async () => {
    const { services } = await openNewLicense();
    await fillField('Name', 'Brushwork');

    await pressButton(user, 'Category');
    await pressMenuItem(user, 'New category…');
    await fillField('Category name', 'Design');
    await pressButton(user, 'Save');
    const license = await saveAndReadLicense(services);

    const [category] = (await readLibrary(services)).category;
    expect(license.categoryId).toBe(category.id);
  });
});

describe('validation', () => {
  test.each([
    ['Name', ' ', 'Enter a name.'],
    ['Name', 'n'.repeat(201), /200 characters/],
    ['Key 1', 'k'.repeat(2001), /2,000 characters/],
    ['Label of key 1', 'Laptop', 'Enter the key, or remove this entry.'],
    ['Price', '-1', /0 or more/],
    ['Website', 'example.com', /starts with https/],
  ])('rejects an invalid %s (case %#)', async (label, text, expectedError) => {
    await openEditor();

    await fillField(label, text);
    await pressButton(user, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('clears an error when another field resolves it', async () => {
    await openEditor(buildLicense({ purchaseDate: '2026-06-01' }));
    await chooseDate('Expiry date', '2026-05-31');
    await pressButton(user, 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/purchase date/);

    await chooseDate('Purchase date', '2026-05-31');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('keys', () => {
  test('pastes a key from the clipboard', async () => {
    const { services } = await openEditor();
    services.clipboard.setText(' --AB--\r\n007\n');

    await pressButton(user, 'Paste key 1');

    expect(screen.getByLabelText('Key 1').props.value).toBe('--AB--\n007');
  });

  test('removes the chosen key and keeps the others', async () => {
    const keys = ['AAAA', 'BBBB', 'CCCC'].map(keyValue => buildKey(keyValue));
    const { services } = await openEditor(buildLicense({ keys }));

    await pressButton(user, 'Remove key 2');

    const license = await saveAndReadLicense(services);
    expect(license.keys).toEqual([keys[0], keys[2]]);
  });
});

describe('automatic renewal', () => {
  const subscription = buildSubscription({
    autoRenews: true,
    expiryDate: '2026-03-15',
  });

  test('shows the next renewal as the expiry date', async () => {
    await openEditor(subscription);

    expect(
      screen.getByRole('button', { name: 'Expiry date' }),
    ).toHaveAccessibilityValue({ text: 'Jan 15, 2027' });
  });

  test('fixes the expiry at the end of the period when turned off', async () => {
    const { services } = await openEditor(subscription);

    fireEvent(screen.getByRole('switch'), 'valueChange', false);

    expect(await saveAndReadLicense(services)).toMatchObject({
      autoRenews: false,
      expiryDate: '2027-01-15',
    });
  });
});

describe('leaving', () => {
  test('closes an unchanged form without asking', async () => {
    await openEditor();

    await pressButton(user, 'Cancel');

    expect(screen.queryByText('Edit license')).toBeNull();
  });

  test('keeps the input when the user goes on editing', async () => {
    await openEditor();
    await fillField('Vendor', 'Northlight');

    await pressButton(user, 'Cancel');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Northlight');
  });

  test('asks before the list beside the form opens another license', async () => {
    const license = buildLicense();
    const otherLicense = buildLicense({ name: 'Scribe', notes: 'Site plan' });
    await openEditor(license, {
      licenses: [license, otherLicense],
      width: 1280,
    });
    await fillField('Vendor', 'Northlight');

    await openLicense(user, 'Scribe');
    await pressButton(user, 'Discard');

    expect(screen.getByText('Site plan')).toBeOnTheScreen();
  });
});
