import { expect, test, type Page } from '@playwright/test';

import { createMember, signInToDemoAccount } from '../support/accounts';
import { failRequests, pressButton, selectStars, serveJson, stallRequests } from '../support/app';
import { findDemoClub } from '../support/clubs';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

async function launchDemoProfile(page: Page, storage?: Record<string, string>) {
  const account = await signInToDemoAccount('member');
  await launchForScreenshots(page, { path: '/profile', account, storage });
  await waitForText(page, 'Your genre mix');
}

async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

/** Opens a screen from the profile, captures it once it shows `text`, and goes back. */
async function captureSubscreen(
  page: Page,
  buttonName: string | RegExp,
  text: string | RegExp,
  name: string,
) {
  await pressButton(page, buttonName);
  await waitForText(page, text);
  await captureScreen(page, name);
  await pressButton(page, 'Back');
}

test('member profile', async ({ page, context }) => {
  await launchDemoProfile(page);
  await captureScreen(page, 'profile-member');

  await scrollToHeading(page, 'Your night map');
  await captureScreen(page, 'profile-night-map');

  await scrollToHeading(page, 'Your ratings');
  await captureScreen(page, 'profile-contributions');

  await scrollToHeading(page, 'Your photos');
  await captureScreen(page, 'profile-end');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Edit profile' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-offline');
});

test('full lists', async ({ page }) => {
  await launchDemoProfile(page);

  await captureSubscreen(page, /^Favourites: See all/, 'Permanently closed', 'favourites-list');
  await captureSubscreen(page, /^\d+ following$/, 'Goldfisch', 'follows-list');
  await captureSubscreen(page, /^\d+ ratings$/, /^Concrete, one strobe/, 'own-ratings-list');
  await captureSubscreen(page, /^\d+ photos$/, 'Tiefgarage', 'own-photos-grid');
});

test('points', async ({ page }) => {
  await launchDemoProfile(page);
  await pressButton(page, 'History');
  await waitForText(page, '+10');
  await captureScreen(page, 'point-history-list');

  await captureSubscreen(page, 'How points work', 'Levels', 'point-rules-member');
});

test('badges', async ({ page }) => {
  await launchDemoProfile(page);
  await pressButton(page, /^Badges: /);
  await captureScreen(page, 'badges-all');

  await pressButton(page, 'City Hopper, Earned');
  await waitForText(page, /^Rate clubs in/);
  await captureScreen(page, 'badge-sheet-earned');

  await pressButton(page, 'Close');
  await pressButton(page, /^Storyteller, /);
  await waitForText(page, /^Tell the story/);
  await captureScreen(page, 'badge-sheet-locked');
});

test('night map', async ({ page }) => {
  await launchDemoProfile(page);
  await pressButton(page, /^Open your night map/);
  await captureScreen(page, 'night-map-berlin');

  await page.getByRole('radio', { name: 'Ibiza' }).click();
  await expect(page.getByRole('button', { name: /^Pin: Sol Negro/ })).toBeVisible();
  await captureScreen(page, 'night-map-ibiza');
});

test('build without a map', async ({ page }) => {
  await launchDemoProfile(page, { 'preview.map': 'off' });

  await captureSubscreen(page, /^Open your night map/, 'Bernstein', 'night-map-list');
});

test('favourite with a long name', async ({ page }) => {
  const [club, { api }] = await Promise.all([
    findDemoClub('Die Gesellschaft'),
    signInToDemoAccount('member'),
  ]);
  const [favourites, activity] = await Promise.all([
    api.favourites.listClubs(),
    api.users.getActivity(),
  ]);
  await serveJson(page, '/favourites', { items: [club, ...favourites.items] });
  await serveJson(page, '/me/activity', { ...activity, clubs: [club, ...activity.clubs] });
  await launchDemoProfile(page);
  await scrollToHeading(page, 'Favourites');
  await captureScreen(page, 'profile-long-name');

  await captureSubscreen(page, /^Favourites: See all/, /^Ibiza · House/, 'favourites-long-name');
  await captureSubscreen(page, /^Open your night map/, 'Not rated yet', 'night-map-long-name');
});

test('a hidden photo', async ({ page }) => {
  const { api } = await signInToDemoAccount('member');
  const [photo, ...otherPhotos] = (await api.photos.listOwnPhotos()).items;
  await serveJson(page, '/me/photos', { items: [{ ...photo, hidden: true }, ...otherPhotos] });
  await launchDemoProfile(page);
  await scrollToHeading(page, 'Your photos');
  await captureScreen(page, 'profile-hidden-photo');
});

test('new member', async ({ page }) => {
  const account = await createMember('Maximiliane Featherstonehaugh');
  await launchForScreenshots(page, { path: '/profile', account });
  await waitForText(page, 'First Verdict');
  await captureScreen(page, 'profile-new');

  await scrollToHeading(page, 'Your night map');
  await captureScreen(page, 'profile-new-scrolled');

  await captureSubscreen(page, 'History', 'No points yet', 'point-history-empty');
  await captureSubscreen(page, /^Badges: /, 'Still to earn', 'badges-none');
});

test('empty lists', async ({ page }) => {
  await launchForScreenshots(page, { path: '/profile', account: await createMember() });

  await captureSubscreen(page, '0 ratings', 'How was last night?', 'own-ratings-empty');
  await captureSubscreen(page, '0 photos', 'Show us the dance floor', 'own-photos-empty');
  await captureSubscreen(page, '0 following', 'Never miss a party', 'follows-empty');
  await captureSubscreen(page, '0 cities', 'Put your first pin', 'night-map-empty');
});

test('guest', async ({ page }) => {
  await launchForScreenshots(page, { path: '/profile' });
  await waitForText(page, 'Levels');
  await captureScreen(page, 'profile-guest');

  await scrollToHeading(page, 'Levels');
  await captureScreen(page, 'profile-guest-scrolled');
});

test('loading and error', async ({ page }) => {
  await stallRequests(page, /^\/me/);
  await launchForScreenshots(page, {
    path: '/profile',
    account: await signInToDemoAccount('member'),
  });
  await captureScreen(page, 'profile-loading');

  await failRequests(page, /^\/me/);
  await page.reload();
  await waitForText(page, 'Retry');
  await captureScreen(page, 'profile-error');
});

test('lists that load or fail', async ({ page }) => {
  await stallRequests(page, /^\/me\/(photos|points)/);
  await failRequests(page, /^\/follows/);
  const account = await signInToDemoAccount('member');
  await launchForScreenshots(page, { path: '/profile', account });

  await pressButton(page, /^\d+ photos$/);
  await captureScreen(page, 'own-photos-loading');

  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await captureScreen(page, 'point-history-loading');

  await pressButton(page, 'Back');
  await pressButton(page, /^\d+ following$/);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'follows-error');
});

test('celebration', async ({ page }) => {
  const [club, account] = await Promise.all([findDemoClub('Cueva Salina'), createMember()]);
  try {
    await launchForScreenshots(page, { path: `/clubs/${club.id}`, account });
    await pressButton(page, 'Rate');
    await selectStars(page, 'Your rating', 4);
    // Drops the timers that end the toast and the celebration, which the captures would outlast.
    await page.evaluate(() => {
      const startTimer = window.setTimeout;
      Object.assign(window, {
        setTimeout: (callback: () => void, delayMs = 0) =>
          delayMs < 3000 ? startTimer(callback, delayMs) : 0,
      });
    });
    await pressButton(page, 'Save');
    await waitForText(page, 'New badge');
    await captureScreen(page, 'celebration-badge');
  } finally {
    // Takes the rating off the demo club.
    await account.api.users.deleteUser();
  }
});
