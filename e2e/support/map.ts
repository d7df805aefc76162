import type { Locator, Page } from '@playwright/test';

export function getMap(page: Page): Locator {
  return page.getByRole('region', { name: 'Map of clubs' });
}

export function getPin(page: Page, clubName: string): Locator {
  return page.getByRole('button', { name: `Pin: ${clubName}` });
}

/** A row's label starts with the club's name. */
export function getClubRow(page: Page, clubName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${clubName}, `) });
}

export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('textbox', { name: 'Club or city' }).fill(text);
}
