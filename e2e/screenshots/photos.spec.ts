import { expect, test, type Page } from '@playwright/test';

import type { PhotoList } from '@/lib/api/schema';

import { signInToDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { failRequests, pressButton, serveJson, stallRequests } from '../support/app';
import { findDemoClub } from '../support/clubs';
import { choosePhoto } from '../support/photos';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

async function openDemoClub(page: Page) {
  const club = await findDemoClub('Kesselraum');
  const account = await signInToDemoAccount('manager');
  await launchForScreenshots(page, { path: `/clubs/${club.id}`, account });
  return { club, account };
}

test('add photo', async ({ page }) => {
  await stallRequests(page, /^\/photos$/);
  await openDemoClub(page);
  await pressButton(page, 'Add photo');
  await expect(page.getByText('+5 points').last()).toBeVisible();
  await captureScreen(page, 'add-photo-empty');

  await choosePhoto(page);
  await page.getByRole('textbox', { name: 'Caption' }).fill('The mirrorball came down at four.');
  await captureScreen(page, 'add-photo-filled');

  await pressButton(page, 'Post photo');
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await captureScreen(page, 'add-photo-uploading');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'add-photo-failed');

  await expect(page.getByRole('alert')).toBeHidden();
  await pressButton(page, 'Close');
  await pressButton(page, 'Add photo');
  await page
    .getByRole('heading', { name: 'Photo drafts' })
    .evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'add-photo-drafts');

  await pressButton(page, /^Discard photo/);
  await captureScreen(page, 'add-photo-discard-draft');
});

test('add photo after the day’s photo points', async ({ page }) => {
  const { club, account } = await openDemoClub(page);
  await serveJson(page, `/clubs/${club.id}`, {
    ...(await account.api.clubs.getClub(club.id)),
    availablePoints: { rate: 0, photo: 0 },
  });
  await page.reload();
  await pressButton(page, 'Add photo');
  await expect(page.getByRole('button', { name: 'Choose from library' })).toBeVisible();
  await expect(page.getByText('+5 points')).toBeHidden();
  await captureScreen(page, 'add-photo-without-points');
});

test('photo viewer', async ({ page }) => {
  await openDemoClub(page);
  await pressButton(page, /^Photo 1 of/);
  await expect(page.getByRole('img', { name: /^Photo by/ }).first()).toBeVisible();
  await captureScreen(page, 'photo-viewer-default');

  await pressButton(page, 'Photo options');
  await expect(page.getByRole('button', { name: 'Report this photo' })).toBeInViewport();
  await captureScreen(page, 'photo-viewer-options');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('img', { name: /^Photo by/ }).dblclick();
  await captureScreen(page, 'photo-viewer-zoomed');

  await page.getByRole('img', { name: /^Photo by/ }).dblclick();
  await page.context().setOffline(true);
  await captureScreen(page, 'photo-viewer-offline');
});

test('photo viewer with a hidden photo', async ({ page }) => {
  const { club, account } = await openDemoClub(page);
  await page.route(`${API_URL}/clubs/${club.id}/photos`, async (route) => {
    const { items }: PhotoList = await (await route.fetch()).json();
    await route.fulfill({
      json: { items: items.map((photo) => ({ ...photo, hidden: true, author: account.user })) },
    });
  });
  await page.reload();
  await pressButton(page, /^Photo 1 of/);
  await expect(page.getByText(/^Hidden from other members/)).toBeVisible();
  await captureScreen(page, 'photo-viewer-hidden');

  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'photo-viewer-delete');
});

test('photo viewer with no photo to fall back on', async ({ page, context }) => {
  await failRequests(page, /^\/clubs\/.+\/photos$/);
  const { club, account } = await openDemoClub(page);
  await pressButton(page, /^Photo 1 of/);
  const clubWithoutPhotos = { ...(await account.api.clubs.getClub(club.id)), photos: [] };
  await serveJson(page, `/clubs/${club.id}`, clubWithoutPhotos);

  // Reconnecting fetches the club again.
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'photo-viewer-error');
});
