import type { Page } from 'playwright-core';
import { getTextField } from '../../browser/editorActions';
import {
  openDestination,
  pressButton,
  pressMenuItem,
} from '../../browser/pageActions';
import type { Scene } from '../Scene';

const query = 'sample=12';

const LONG_KEYS = [
  `-----BEGIN LICENSE-----\n${'0O1l5S8B2Z6G9q4A7T3E0O1l5S8B2Z6G\n'.repeat(10)}-----END LICENSE-----`,
  '00Il'.repeat(500),
  '0007-4F2A-91BC-77DE-0O1L-5S8B-2Z6G-9Q4A-7T3E-0042-ABCD-1234',
  `eyJ${'hbGciOiJFZERTQSJ9'.repeat(12)}`,
];

async function saveLicense(page: Page) {
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
}

async function returnToList(page: Page) {
  const backButton = page.getByRole('button', { name: 'Back' });
  if (await backButton.isVisible()) {
    await backButton.click();
  }
}

async function fillLongText(page: Page) {
  await pressButton(page, 'Add license');
  await getTextField(page, 'Name').fill(
    'Architectural Visualization Suite Professional Edition with Rendering Farm Extension and Priority Support for Small Studios',
  );
  await getTextField(page, 'Vendor').fill(
    'Norddeutsche Softwareentwicklungsgesellschaft mbH & Co. KG',
  );
  await getTextField(page, 'Version').fill('2027.1.4 (build 88213)');
  await pressButton(page, 'Category');
  await pressMenuItem(page, 'New category…');
  await getTextField(page, 'Category name').fill(
    'Client projects, architecture and three-dimensional visualization',
  );
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function addLongTextLicense(page: Page) {
  await fillLongText(page);
  await saveLicense(page);
}

async function fillLongKeys(page: Page) {
  await pressButton(page, 'Add license');
  await getTextField(page, 'Name').fill('Render Farm');
  for (const [index, key] of LONG_KEYS.entries()) {
    if (index > 0) {
      await pressButton(page, 'Add key');
    }
    await getTextField(page, `Key ${index + 1}`).fill(key);
  }
}

export const textLengthScenes: Scene[] = [
  { name: 'editor-long-text', query, prepare: fillLongText },
  { name: 'detail-long-text', query, prepare: addLongTextLicense },
  {
    name: 'list-long-text',
    async prepare(page) {
      await addLongTextLicense(page);
      await returnToList(page);
    },
  },
  {
    name: 'categories-long-text',
    query,
    async prepare(page) {
      await addLongTextLicense(page);
      await returnToList(page);
      await openDestination(page, 'Categories');
    },
  },
  { name: 'editor-long-keys', prepare: fillLongKeys },
  {
    name: 'detail-long-keys',
    async prepare(page) {
      await fillLongKeys(page);
      await saveLicense(page);
      await page
        .getByRole('button', { name: 'Copy Key 4' })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-name-only',
    query,
    async prepare(page) {
      await pressButton(page, 'Add license');
      await getTextField(page, 'Name').fill('Zip');
      await saveLicense(page);
    },
  },
];
