import { expect, test } from '@playwright/test';

import { createMember } from '../support/accounts';
import { launchApp, pressButton } from '../support/app';
import { createApprovedClub } from '../support/clubs';
import { choosePhoto, createLargeJpeg } from '../support/photos';

test('9. Photo upload: an 8 MB photo is stored within 1.5 MB, shown in the carousel and earns 5 points', async ({
  page,
}) => {
  const [club, account] = await Promise.all([createApprovedClub(), createMember('Aylin')]);
  const buffer = await createLargeJpeg(page);
  expect(buffer.length).toBeGreaterThan(8_000_000);
  await launchApp(page, { path: `/clubs/${club.id}`, account });

  await pressButton(page, 'Add photo');
  await choosePhoto(page, { name: 'large.jpg', mimeType: 'image/jpeg', buffer });
  await pressButton(page, 'Post photo');

  await expect(page.getByRole('alert')).toHaveText('+5 points');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1, by Aylin' })).toBeVisible();
  const { photos } = await account.api.clubs.getClub(club.id);
  const storedFile = await page.request.get(String(photos[0]?.url));
  await expect(storedFile).toBeOK();
  expect((await storedFile.body()).length).toBeLessThanOrEqual(1_500_000);
  expect(photos).toMatchObject([{ width: 1600, height: 1200 }]);
  expect((await account.api.users.getUser()).points).toBe(5);
});

test('10. Offline upload: the offline toast appears and no photo exists', async ({ page }) => {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  await launchApp(page, { path: `/clubs/${club.id}`, account });
  await expect(page.getByRole('button', { name: 'Add photo', exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, 'Add photo');

  await expect(page.getByRole('alert')).toHaveText('You are offline');
  expect((await account.api.photos.listClubPhotos(club.id)).items).toEqual([]);
});
