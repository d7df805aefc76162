import { expect, test } from '@playwright/test';

import { createMember } from '../support/accounts';
import { launchApp, pressButton, selectStars } from '../support/app';
import { createApprovedClub, findDemoClub } from '../support/clubs';

test('a second browser sees the favourite count change live', async ({ page, browser }) => {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  const path = `/clubs/${club.id}`;
  const guestPage = await browser.newPage();
  await launchApp(guestPage, { path });
  await expect(guestPage.getByRole('group', { name: '0 favourites' })).toBeVisible();
  await launchApp(page, { path, account });

  await pressButton(page, 'Add to favourites');

  await expect(guestPage.getByRole('group', { name: '1 favourite' })).toBeVisible();
  await guestPage.close();
});

test('Navigate opens directions to the club', async ({ page, context }) => {
  const club = await findDemoClub('Kesselraum');
  await launchApp(page, { path: `/clubs/${club.id}` });
  const directionsPage = context.waitForEvent('page');

  await pressButton(page, 'Navigate');

  await expect(await directionsPage).toHaveURL(
    (url) => url.searchParams.get('destination') === `${club.lat},${club.lng}`,
  );
});

test('the average scrolls to the ratings', async ({ page }) => {
  await launchApp(page, { path: `/clubs/${(await findDemoClub('Kesselraum')).id}` });
  const firstRatingMenu = page.getByRole('button', { name: /^Options for / }).first();
  await expect(firstRatingMenu).toBeAttached();

  await pressButton(page, /^Rated /);

  await expect(page.getByRole('heading', { name: 'Ratings' })).toBeInViewport();
  await expect(firstRatingMenu).toBeInViewport();
});

test('blocking a user hides their rating', async ({ page }) => {
  const [club, author, account] = await Promise.all([
    createApprovedClub(),
    createMember('Kevin'),
    createMember(),
  ]);
  await author.api.ratings.saveRating(club.id, { stars: 1, text: 'Never again.' });
  await launchApp(page, { path: `/clubs/${club.id}`, account });
  await expect(page.getByText('Never again.')).toBeVisible();

  await pressButton(page, 'Options for Kevin’s rating');
  await pressButton(page, 'Block Kevin');
  await pressButton(page, 'Block');

  await expect(page.getByText('Never again.')).toBeHidden();
});

test('a swipe reveals the next photo without opening the viewer', async ({ page }) => {
  await launchApp(page, { path: `/clubs/${(await findDemoClub('Kesselraum')).id}` });
  await page.getByRole('button', { name: 'Photo 1 of 8' }).hover({ position: { x: 300, y: 150 } });

  await page.mouse.down();
  await page.mouse.move(20, 150, { steps: 10 });
  await expect(page.getByRole('button', { name: 'Photo 2 of 8' })).toBeInViewport();
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Navigate', exact: true })).toBeVisible();
});

test('a tap on a photo opens the viewer', async ({ page }) => {
  await launchApp(page, { path: `/clubs/${(await findDemoClub('Kesselraum')).id}` });

  await pressButton(page, /^Photo 1 of 8/);

  await expect(page.getByRole('button', { name: 'Photo options' })).toBeVisible();
});

test('the header shows the name once the photo has scrolled away', async ({ page }) => {
  await launchApp(page, { path: `/clubs/${(await findDemoClub('Kesselraum')).id}` });

  await page.getByRole('heading', { name: 'Ratings' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('heading', { name: 'Kesselraum' }).first()).toBeInViewport();
});

test('a field’s error is scrolled clear of the form’s footer', async ({ page }) => {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, { path: `/clubs/${club.id}`, account });
  await pressButton(page, 'Rate');
  await page.getByRole('textbox', { name: 'Your night' }).fill('a'.repeat(1001));
  await selectStars(page, 'Your rating', 4);

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
