import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDestination, pressButton } from '../../dev/browser/pageActions';
import { addCalendarDays, toCalendarDate } from '../../src/domain/calendarDate';
import { PHONE_WIDTH, TABLET_WIDTH, setUpPreview } from './setUpPreview';

const withPage = setUpPreview();

async function addExpiringLicense(page) {
  const expiryDate = addCalendarDays(toCalendarDate(Date.now()), 20);
  await pressButton(page, 'Add license');
  await page.getByLabel('Name', { exact: true }).fill('Photo Editor');
  await page.getByLabel('Price', { exact: true }).fill('15.5');
  await pressButton(page, /^Expiry date/);
  await page.getByPlaceholder('YYYY-MM-DD').fill(expiryDate);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
}

for (const width of [PHONE_WIDTH, TABLET_WIDTH]) {
  test(`shows a saved license's cost and deadline at width ${width}`, () =>
    withPage({ width }, async page => {
      await addExpiringLicense(page);
      await page.reload();

      await openDestination(page, 'Dashboard');
      await page.getByLabel('Uncategorized, $15.50').waitFor();
      await pressButton(page, 'Expiring within 30 days: 1');

      await page
        .getByRole('button', { name: /^Photo Editor,.*Active$/ })
        .waitFor();
    }));
}

test('opens a license from the reminder that saving it scheduled', () =>
  withPage({}, async page => {
    await addExpiringLicense(page);
    await pressButton(page, 'Back');
    const handle = await page.waitForFunction(
      'keyfolioServices.reminders.notifications[0]',
    );
    const { fireAt, licenseIds } = await handle.jsonValue();

    await page.evaluate(
      `keyfolioServices.reminders.pressReminder(${JSON.stringify(licenseIds)})`,
    );

    await page.getByRole('heading', { name: 'Photo Editor' }).waitFor();
    assert.equal(new Date(fireAt).getHours(), 9);
  }));
