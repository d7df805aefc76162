import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { createApi } from '@/lib/api';

import { createMember, type Account } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { launchApp, pressButton } from '../support/app';
import { createApprovedClub } from '../support/clubs';
import { choosePhoto, readSamplePhoto } from '../support/photos';

async function openSettings(page: Page, account: Account) {
  await launchApp(page, { path: '/profile', account });
  await pressButton(page, 'Settings');
}

/** Returns a new member who has rated, photographed, favourited and followed a new club. */
async function createActiveMember() {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  const file = readSamplePhoto();
  await account.api.ratings.saveRating(club.id, { stars: 4, text: 'Worth the trip.' });
  await account.api.favourites.addClub(club.id);
  await account.api.follows.addClub(club.id);
  const photo = await account.api.photos.uploadPhoto({ file, clubId: club.id, caption: '' });
  return { club, account, photo };
}

async function deleteAccount(page: Page, account: Account) {
  await openSettings(page, account);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}

test('deleting an account corrects the club’s counters', async ({ page }) => {
  const { club, account } = await createActiveMember();
  const guestApi = createApi(API_URL);
  expect(await guestApi.clubs.getClub(club.id)).toMatchObject({
    ratingCount: 1,
    photoCount: 1,
    favCount: 1,
    followerCount: 1,
  });

  await deleteAccount(page, account);

  expect(await guestApi.clubs.getClub(club.id)).toMatchObject({
    averageRating: null,
    ratingCount: 0,
    photoCount: 0,
    favCount: 0,
    followerCount: 0,
  });
});

test('the token of a deleted account gets a 401', async ({ page, request }) => {
  const account = await createMember();

  await deleteAccount(page, account);

  const headers = { Authorization: `Bearer ${account.token}` };
  expect((await request.get(`${API_URL}/me`, { headers })).status()).toBe(401);
});

test('the photo of a deleted account gets a 404', async ({ page, request }) => {
  const { account, photo } = await createActiveMember();

  await deleteAccount(page, account);

  expect((await request.get(photo.url)).status()).toBe(404);
});

test('a picked picture is cropped to a square and shown on the profile', async ({ page }) => {
  const account = await createMember();
  await launchApp(page, { path: '/profile', account });
  await pressButton(page, 'Edit profile');

  await choosePhoto(page);
  await expect(page.getByRole('button', { name: 'Remove picture' })).toBeVisible();
  await pressButton(page, 'Save');

  const picture = page.getByRole('button', { name: 'Edit profile' }).locator('img');
  await expect
    .poll(() =>
      picture.evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight),
    )
    .toBe(1);
  expect(await picture.getAttribute('src')).toBe((await account.api.users.getUser()).photoUrl);
});

test('the export is a file with the member’s data', async ({ page }) => {
  const { account } = await createActiveMember();
  await openSettings(page, account);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export my data'),
  ]);

  const content = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('nightpin-data.json');
  expect(content).toContain(account.user.email);
  expect(content).toContain('Worth the trip.');
});

test('background location stays off when the permission is refused', async ({ page }) => {
  const account = await createMember();
  await openSettings(page, account);
  const toggle = page.getByRole('switch', { name: 'Background location' });

  await toggle.click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Don’t Allow');
  await pressButton(page, 'Not now');

  await expect(toggle).toBeEnabled();
  await expect(toggle).not.toBeChecked();
  expect((await account.api.users.getUser()).bgLocation).toBe(false);
});
