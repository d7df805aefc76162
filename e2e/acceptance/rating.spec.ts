import { expect, test, type Page } from '@playwright/test';

import { createMember } from '../support/accounts';
import { launchApp, openTab, pressButton, selectStars } from '../support/app';
import { createApprovedClub } from '../support/clubs';

async function rateNewClubFourStars(page: Page) {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  await launchApp(page, { path: `/clubs/${club.id}`, account });
  await pressButton(page, 'Rate');
  await selectStars(page, 'Your rating', 4);
  await pressButton(page, 'Save');
}

async function expectProfilePoints(page: Page, points: number) {
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await expect(page.getByText(`${points} points`, { exact: true })).toBeVisible();
}

test('5. Rating: four stars give an average of 4.0 from one rating, and 10 points', async ({
  page,
}) => {
  await rateNewClubFourStars(page);

  await expect(page.getByRole('button', { name: 'Rated 4.0, 1 rating' })).toContainText('4.0');
  await expectProfilePoints(page, 10);
});

test('6. Rating deletion: the average shows "–" and the points return to 0', async ({ page }) => {
  await rateNewClubFourStars(page);

  await pressButton(page, 'Edit rating');
  await pressButton(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('group', { name: 'Not rated yet' })).toContainText('–');
  await expectProfilePoints(page, 0);
});
