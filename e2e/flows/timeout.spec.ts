import { expect, test } from '@playwright/test';

import { launchApp, stallRequests } from '../support/app';

test('a slow request ends in an error with Retry after 15 s', async ({ page }) => {
  await stallRequests(page, /^\/recommended/);
  await page.clock.install();
  await launchApp(page, { path: '/recommended' });
  await expect(page.getByText(/^Still loading/)).toBeVisible();

  await page.clock.fastForward(15_000);

  await expect(page.getByText(/^That took too long/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
