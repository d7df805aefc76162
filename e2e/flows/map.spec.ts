import { expect, test } from '@playwright/test';

import { createMember } from '../support/accounts';
import { launchApp, pressButton, toggleOption } from '../support/app';

test('a new filter’s chip is in view after its row was scrolled', async ({ page }) => {
  await launchApp(page, { account: await createMember() });
  await page.getByRole('checkbox', { name: 'Favourites' }).scrollIntoViewIfNeeded();
  await pressButton(page, 'Filters');
  await toggleOption(page, 'Techno');

  await pressButton(page, /^Apply/);

  await expect(page.getByRole('button', { name: 'Remove filter: Techno' })).toBeInViewport({
    ratio: 1,
  });
});
