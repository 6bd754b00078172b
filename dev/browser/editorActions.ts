import type { Page } from 'playwright-core';
import { pressButton } from './pageActions';

export interface BrowserFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getTextField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function chooseOption(page: Page, label: string, option: string) {
  await pressButton(page, label);
  await page.getByRole('radio', { name: option, exact: true }).click();
  await pressButton(page, label);
}

export async function pickFiles(
  page: Page,
  buttonName: string,
  files: BrowserFile[],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/**
 * Drags files from the disk over a drop target, through Chromium's own input
 * pipeline. Resolves to a function that drops them.
 */
export async function dragFiles(page: Page, testId: string, paths: string[]) {
  const target = page.getByTestId(testId);
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const sendDragEvent = (type: 'dragEnter' | 'dragOver' | 'drop') =>
    session.send('Input.dispatchDragEvent', {
      type,
      x: x + width / 2,
      y: y + height / 2,
      data: { items: [], files: paths, dragOperationsMask: 1 },
    });

  await sendDragEvent('dragEnter');
  await sendDragEvent('dragOver');
  return () => sendDragEvent('drop');
}
