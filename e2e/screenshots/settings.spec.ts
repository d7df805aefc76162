import { expect, test } from '@playwright/test';

import { createMember, signInToDemoAccount } from '../support/accounts';
import { fillField, pressButton } from '../support/app';
import { findDemoClub } from '../support/clubs';
import { choosePhoto } from '../support/photos';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

const path = '/profile';

test('settings of a moderator', async ({ page }) => {
  await launchForScreenshots(page, { path, account: await signInToDemoAccount('moderator') });
  await expect(page.getByRole('button', { name: /^Moderation queue, \d+ open/ })).toBeVisible();
  await captureScreen(page, 'profile-moderator');

  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-member');

  await page.getByRole('switch', { name: 'Background location' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'settings-background-location');

  await pressButton(page, 'Not now');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-scrolled');
});

test('settings of a guest', async ({ page }) => {
  await launchForScreenshots(page, { path });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-guest');

  await pressButton(page, 'About and credits');
  await captureScreen(page, 'about-default');
});

test('edit profile and delete account', async ({ page }) => {
  await launchForScreenshots(page, { path, account: await signInToDemoAccount('member') });
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile-default');

  await choosePhoto(page);
  await fillField(page, 'Display name', 'M');
  await pressButton(page, 'Save');
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
  await captureScreen(page, 'edit-profile-invalid');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account-default');
});

test('blocked users', async ({ page }) => {
  const [club, account] = await Promise.all([findDemoClub('Kesselraum'), createMember()]);
  await launchForScreenshots(page, { path, account });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked members');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'blocked-users-empty');

  const { items: ratings } = await account.api.ratings.listClubRatings(club.id);
  await Promise.all(
    ratings.slice(0, 3).map(({ author }) => account.api.blocks.addBlock(author.id)),
  );
  await page.goto(path);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked members');
  await expect(page.getByRole('button', { name: /^Unblock / })).toHaveCount(3);
  await captureScreen(page, 'blocked-users-list');
});
