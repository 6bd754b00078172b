import type { Page } from 'playwright-core';
import {
  chooseOption,
  dragFiles,
  getTextField,
  pickFiles,
  type BrowserFile,
} from '../../browser/editorActions';
import { openLicense, pressButton } from '../../browser/pageActions';
import { createInvoicePdf } from '../../sample/createInvoicePdf';
import type { Scene } from '../Scene';

const query = 'sample=12';
const PDF_RENDER_DURATION_MS = 2000;

function createFile(name: string, mimeType: string, sizeBytes: number) {
  return { name, mimeType, buffer: Buffer.alloc(sizeBytes) };
}

async function editSample(page: Page) {
  await openLicense(page, 'Brushwork');
  await pressButton(page, 'Edit');
}

async function scrollToSection(page: Page, title: string) {
  await page
    .getByRole('heading', { name: title, exact: true })
    .last()
    .evaluate(heading => heading.scrollIntoView());
}

async function previewAttachment(page: Page, file: BrowserFile) {
  await pressButton(page, 'Add license');
  await pickFiles(page, 'Add attachment', [file]);
  await pressButton(page, `Preview ${file.name}`);
}

export const editorScenes: Scene[] = [
  { name: 'editor-new', prepare: page => pressButton(page, 'Add license') },
  { name: 'editor-full', query, prepare: editSample },
  {
    name: 'editor-purchase',
    query,
    async prepare(page) {
      await editSample(page);
      await scrollToSection(page, 'Purchase');
    },
  },
  {
    name: 'editor-calendar',
    async prepare(page) {
      await pressButton(page, 'Add license');
      await pressButton(page, 'Expiry date');
    },
  },
  {
    name: 'editor-error',
    async prepare(page) {
      await pressButton(page, 'Add license');
      await getTextField(page, 'Name').fill('Photo Editor');
      await chooseOption(page, 'Updates included', 'Until a date');
      await getTextField(page, 'Price').fill('12.345');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'editor-key-file',
    async prepare(page) {
      await pressButton(page, 'Add license');
      await getTextField(page, 'Name').fill('Photo Editor');
      await pickFiles(page, 'Add file to key 1', [
        createFile('studio.lic', 'text/plain', 640),
      ]);
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'editor-files',
    query,
    async prepare(page) {
      await editSample(page);
      await pressButton(page, 'Add field');
      await getTextField(page, 'Name of field 2').fill('Contract');
      await chooseOption(page, 'Type of field 2', 'Attachment');
      await pickFiles(page, 'Add attachment', [
        createFile('Invoice 2026.pdf', 'application/pdf', 84_000),
      ]);
      await getTextField(page, 'Title of Invoice 2026.pdf').waitFor();
      await scrollToSection(page, 'Custom fields');
    },
  },
  {
    name: 'editor-drag',
    async prepare(page) {
      await pressButton(page, 'Add license');
      await dragFiles(page, 'key-1-drop-target', [__filename]);
    },
  },
  {
    name: 'editor-icon-suggestion',
    query: 'mac',
    async prepare(page) {
      await pressButton(page, 'Add license');
      await getTextField(page, 'Name').fill('Brushwork 3');
    },
  },
  {
    name: 'editor-save-failed',
    async prepare(page) {
      await pressButton(page, 'Add license');
      await getTextField(page, 'Name').fill('Photo Editor');
      await getTextField(page, 'Notes').fill('Seat list. '.repeat(50_000));
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'editor-discard',
    async prepare(page) {
      await pressButton(page, 'Add license');
      await getTextField(page, 'Name').fill('Photo Editor');
      await pressButton(page, 'Cancel');
    },
  },
  {
    name: 'file-long-name',
    async prepare(page) {
      const file = createFile(
        `🔑 ${'Receipt'.repeat(35)}.txt`,
        'text/plain',
        9,
      );
      await pressButton(page, 'Add license');
      await getTextField(page, 'Name').fill('Photo Editor');
      await getTextField(page, 'Key 1').fill('0042-ABCD');
      await pickFiles(page, 'Add file to key 1', [file]);
      await pickFiles(page, 'Add attachment', [file]);
      await page
        .getByLabel(/^Title of/)
        .nth(1)
        .waitFor();
      await pressButton(page, 'Save');
    },
  },
  { name: 'file-icon-offer', query: `${query}&mac` },
  {
    name: 'file-text',
    query,
    async prepare(page) {
      await openLicense(page, 'Brushwork');
      await pressButton(page, 'brushwork.license');
    },
  },
  {
    name: 'file-image',
    async prepare(page) {
      await previewAttachment(page, {
        name: 'Screenshot.png',
        mimeType: 'image/png',
        buffer: await page.screenshot(),
      });
    },
  },
  {
    name: 'file-pdf',
    async prepare(page) {
      await previewAttachment(page, {
        name: 'Invoice 2026.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.from(
          createInvoicePdf([
            'Northlight Software',
            'Invoice A-206542',
            'Brushwork: USD 99.00',
          ]),
        ),
      });
      // Chromium's PDF viewer raises no event that a page can observe.
      await page.waitForTimeout(PDF_RENDER_DURATION_MS);
    },
  },
  {
    name: 'file-no-preview',
    prepare: page =>
      previewAttachment(
        page,
        createFile('Activation.zip', 'application/zip', 2_400_000),
      ),
  },
  {
    name: 'file-unreadable',
    prepare: page =>
      previewAttachment(page, createFile('Invoice.pdf', 'application/pdf', 90)),
  },
];
