import type { Page } from 'playwright-core';

/** Presses the visible button with this name. The last one is the topmost. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function pressMenuItem(page: Page, name: string | RegExp) {
  return page.getByRole('menuitem', { name, exact: true }).click();
}

export function searchLicenses(page: Page, query: string) {
  return page.getByRole('searchbox').fill(query);
}

/** Opens a license whose row is on screen. */
export function openLicense(page: Page, name: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${name},`) })
    .first()
    .click();
}

/** Opens a screen from the list: through the sidebar, or else the menu. */
export async function openDestination(page: Page, name: string) {
  await page.getByRole('button', { name: 'Dashboard' }).waitFor();
  const hasSidebar = await page
    .getByRole('button', { name: 'Edit categories' })
    .isVisible();
  if (hasSidebar || name === 'Dashboard') {
    await pressButton(page, name === 'Categories' ? 'Edit categories' : name);
  } else {
    await page.getByRole('button', { name: 'More actions' }).first().click();
    await pressMenuItem(page, name);
  }
}
