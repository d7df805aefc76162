import { expect, test, type Page } from '@playwright/test';

import { launchApp, openTab, pressButton } from '../support/app';
import { getClubRow, searchFor } from '../support/map';

const FULL_TAB_BAR_HEIGHT = 64;
const SHRUNK_TAB_BAR_HEIGHT = 52;

async function getTabBarHeight(page: Page): Promise<number | undefined> {
  return (await page.getByRole('tablist').boundingBox())?.height;
}

async function scrollDownRecommended(page: Page): Promise<void> {
  await launchApp(page, { path: '/recommended' });
  await page.getByText('Follow or rate a club to get tailored picks').hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByRole('heading', { name: 'Recommended' })).not.toBeInViewport();
}

test('scrolling down shrinks the tab bar', async ({ page }) => {
  await scrollDownRecommended(page);

  await expect.poll(() => getTabBarHeight(page)).toBe(SHRUNK_TAB_BAR_HEIGHT);
});

for (const { action, perform } of [
  { action: 'scrolling up', perform: (page: Page) => page.mouse.wheel(0, -100) },
  { action: 'opening another tab', perform: (page: Page) => openTab(page, 'Map') },
]) {
  test(`${action} restores a shrunk tab bar`, async ({ page }) => {
    await scrollDownRecommended(page);
    await expect.poll(() => getTabBarHeight(page)).toBe(SHRUNK_TAB_BAR_HEIGHT);

    await perform(page);

    await expect.poll(() => getTabBarHeight(page)).toBe(FULL_TAB_BAR_HEIGHT);
  });
}

test('pressing the selected tab returns to its top', async ({ page }) => {
  await scrollDownRecommended(page);

  await openTab(page, 'Recommended');

  await expect(page.getByRole('heading', { name: 'Recommended' })).toBeInViewport();
});

test('a screen is hidden from screen readers only while a sheet covers it', async ({ page }) => {
  await launchApp(page);
  await expect(getClubRow(page, 'Kesselraum')).toBeVisible();

  await pressButton(page, 'What the pins mean');
  await expect(getClubRow(page, 'Kesselraum')).toHaveCount(0);

  await pressButton(page, 'Close');
  await expect(getClubRow(page, 'Kesselraum')).toBeVisible();
});

test('picking a hotspot in Search scrolls its chip into view', async ({ page }) => {
  await launchApp(page);
  await searchFor(page, 'Tokyo');

  await pressButton(page, /^Tokyo, Japan/);

  await expect(page.getByRole('radio', { name: 'Tokyo', checked: true })).toBeInViewport();
});
