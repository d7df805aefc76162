import { expect, test, type Page } from '@playwright/test';

import { createMember } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { launchApp, pressButton } from '../support/app';
import { createApprovedClub } from '../support/clubs';
import { choosePhoto, dragPhoto, readSamplePhoto } from '../support/photos';

async function openAddPhoto(page: Page) {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  await launchApp(page, { path: `/clubs/${club.id}`, account });
  await pressButton(page, 'Add photo');
  return account;
}

/** Opens the newer of two own photos, whose captions are "Newer" and "Older". */
async function openViewer(page: Page) {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  const file = readSamplePhoto();
  await account.api.photos.uploadPhoto({ clubId: club.id, caption: 'Older', file });
  await account.api.photos.uploadPhoto({ clubId: club.id, caption: 'Newer', file });
  await launchApp(page, { path: `/clubs/${club.id}`, account });
  await pressButton(page, /^Photo 1 of 2/);
  const image = page.getByRole('img', { name: /^Photo by/ }).last();
  await image.hover();
  return image;
}

test('a photo that is posted offline survives a restart as a draft, and Retry posts it', async ({
  page,
}) => {
  const account = await openAddPhoto(page);
  await choosePhoto(page);
  await page.getByRole('textbox', { name: 'Caption' }).fill('No signal down here');
  await page.context().setOffline(true);
  await pressButton(page, 'Post photo');
  await expect(page.getByText(/saved as a draft/)).toBeVisible();

  await page.context().setOffline(false);
  await page.goto('/profile');
  await expect(page.getByText('No signal down here')).toBeVisible();
  expect((await account.api.photos.listOwnPhotos()).items).toEqual([]);
  await pressButton(page, /^Retry photo/);

  await expect(page.getByRole('heading', { name: 'Photo drafts' })).toBeHidden();
  expect((await account.api.photos.listOwnPhotos()).items).toMatchObject([
    { caption: 'No signal down here' },
  ]);
});

test('a retry after a lost response creates one photo', async ({ page }) => {
  const account = await openAddPhoto(page);
  const session = await page.context().newCDPSession(page);
  // `route.fetch` would drop the multipart body's file, so the response is intercepted instead.
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: `${API_URL}/photos`, requestStage: 'Response' }],
  });
  session.on('Fetch.requestPaused', ({ requestId, request }) =>
    request.method === 'POST'
      ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : session.send('Fetch.continueRequest', { requestId }),
  );
  await choosePhoto(page);
  await pressButton(page, 'Post photo');
  await expect(page.getByText(/saved as a draft/)).toBeVisible();
  expect((await account.api.photos.listOwnPhotos()).items).toHaveLength(1);

  await session.detach();
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await pressButton(page, 'Retry');

  await expect(page.getByRole('button', { name: /^Photo 1 of 1/ })).toBeVisible();
  expect((await account.api.photos.listOwnPhotos()).items).toHaveLength(1);
});

test('a file that is no image gets a message', async ({ page }) => {
  await openAddPhoto(page);

  await choosePhoto(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByRole('alert')).toHaveText(
    'We couldn’t open that file. Try another photo.',
  );
});

test('a horizontal drag in the viewer shows the next photo', async ({ page }) => {
  await openViewer(page);

  await dragPhoto(page, -280, 0);

  await expect(page.getByText('Older', { exact: true })).toBeVisible();
});

test('a vertical drag closes the viewer', async ({ page }) => {
  await openViewer(page);

  await dragPhoto(page, 0, 250);

  await expect(page.getByRole('button', { name: 'Navigate' })).toBeVisible();
});

test('a double tap zooms in, and a drag then moves the photo as far as its edge', async ({
  page,
}) => {
  const image = await openViewer(page);

  await image.dblclick();
  await expect(page.getByText('Newer', { exact: true })).toBeHidden();
  await dragPhoto(page, 380, 0);

  await expect.poll(() => image.boundingBox()).toMatchObject({ x: 0, width: 390 * 2.5 });
});

test('deleting in the viewer shows the next photo', async ({ page }) => {
  await openViewer(page);

  await pressButton(page, 'Delete photo');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Older', { exact: true })).toBeVisible();
});

test('the carousel is on its first slide after a second photo is posted', async ({ page }) => {
  await openAddPhoto(page);
  await choosePhoto(page);
  await pressButton(page, 'Post photo');
  await pressButton(page, 'Add photo');
  await choosePhoto(page);

  await pressButton(page, 'Post photo');

  await expect(page.getByRole('button', { name: /^Photo 1 of 2/ })).toBeInViewport({ ratio: 0.9 });
});
