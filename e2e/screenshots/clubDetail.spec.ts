import { randomUUID } from 'node:crypto';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { createMember, signInToDemoAccount, type Account } from '../support/accounts';
import { failRequests, pressButton, selectStars, stallRequests } from '../support/app';
import { createApprovedClub, createManager, findDemoClub } from '../support/clubs';
import { buildEventInput, createEvent } from '../support/events';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

const CLUB_REQUEST = /^\/clubs\/[\w-]{36}$/;

async function openDemoClub(page: Page, name: string, account?: Account) {
  await launchForScreenshots(page, { path: `/clubs/${(await findDemoClub(name)).id}`, account });
  await expect(getHeading(page, name)).toBeVisible();
}

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name: new RegExp(`^${name}`) });
}

async function scrollToCentre(locator: Locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function captureWhenVisible(locator: Locator, name: string) {
  await expect(locator).toBeInViewport();
  await captureScreen(locator.page(), name);
}

test('a full club', async ({ page, context }) => {
  await openDemoClub(page, 'Kesselraum', await signInToDemoAccount('member'));
  await captureScreen(page, 'club-top');
  await pressButton(page, 'More options');
  await captureWhenVisible(page.getByText('Report a problem'), 'club-menu');
  await pressButton(page, 'Close');
  await scrollToCentre(getHeading(page, 'Getting there'));
  await captureScreen(page, 'club-parties');
  await scrollToCentre(page.getByText('Website'));
  await captureScreen(page, 'club-location');
  await scrollToCentre(getHeading(page, 'Ratings'));
  await captureScreen(page, 'club-hours');
  const ratingMenuButton = page.getByRole('button', { name: /’s rating$/ }).nth(1);
  await pressButton(page, /^Rated /);
  await captureScreen(page, 'club-ratings');
  await ratingMenuButton.click();
  await captureWhenVisible(page.getByText(/^Block /), 'club-rating-menu');
  await pressButton(page, 'Close');
  await scrollToCentre(page.getByText('1 / 8'));
  await context.setOffline(true);
  await captureScreen(page, 'club-offline');
});

test('a club whose photos do not load', async ({ page }) => {
  await failRequests(page, /^\/photos\//);
  await openDemoClub(page, 'Kesselraum');
  await captureScreen(page, 'club-photos-unavailable');
});

test('a party outside the known hours', async ({ page }) => {
  const { id } = await createApprovedClub();
  await createEvent(await createManager(id), id, buildEventInput('Winter Special', -1));
  await launchForScreenshots(page, { path: `/clubs/${id}` });
  await captureWhenVisible(page.getByText('Party on now'), 'club-party-on-now');
});

test('a promotion of a club that is not followed', async ({ page }) => {
  await openDemoClub(page, 'Kesselraum');
  await page
    .getByRole('button', { name: /Promotion/ })
    .first()
    .click();
  await captureWhenVisible(page.getByRole('dialog').getByText('Navigate'), 'event-sheet-promotion');
});

for (const [name, state, section] of [
  ['Nachtfalter', 'sparse', 'Ratings'],
  ['Die Gesellschaft', 'long-name', 'Opening hours'],
  ['Echolot', 'from-members', 'Ratings'],
  ['Regenwerk', 'weekend', 'Ratings'],
  ['Alte Wäscherei', 'closed', 'Ratings'],
] as const) {
  test(`a club in the state ${state}`, async ({ page }) => {
    const account = await signInToDemoAccount('member');
    // A closed club is missing from the search, but stays in the favourites.
    const { items: favourites } = await account.api.favourites.listClubs();
    const club = favourites.find((item) => item.name === name) ?? (await findDemoClub(name));
    await launchForScreenshots(page, { path: `/clubs/${club.id}`, account });
    await captureWhenVisible(getHeading(page, name), `club-${state}`);
    await scrollToCentre(getHeading(page, section));
    await captureScreen(page, `club-${state}-scrolled`);
  });
}

for (const status of ['pending', 'rejected']) {
  test(`a ${status} club`, async ({ page }) => {
    const account = await signInToDemoAccount('member');
    const { items } = await account.api.clubs.listSubmittedClubs();
    const club = items.find((item) => item.status === status);
    await launchForScreenshots(page, { path: `/clubs/${club?.id}`, account });
    await captureWhenVisible(getHeading(page, `${club?.name}`), `club-${status}`);
  });
}

test('a hidden rating, as its author', async ({ page }) => {
  const [club, account, ...reporters] = await Promise.all([
    createApprovedClub(),
    createMember('Kevin T.'),
    createMember(),
    createMember(),
    createMember(),
  ]);
  const { id } = await account.api.ratings.saveRating(club.id, { stars: 1, text: 'Never again.' });
  for (const { api } of reporters) {
    await api.reports.createReport({ targetType: 'rating', targetId: id, reason: 'Offensive' });
  }
  await launchForScreenshots(page, { path: `/clubs/${club.id}`, account });
  await scrollToCentre(page.getByText('Never again.'));
  await captureScreen(page, 'club-hidden-rating');
  await pressButton(page, 'Options for your rating');
  await captureWhenVisible(page.getByText('Delete your rating'), 'club-own-rating-menu');
  await account.api.users.deleteUser();
});

test('a removed rating, as its author', async ({ page }) => {
  const [club, account, reporter, moderator] = await Promise.all([
    createApprovedClub(),
    createMember('Kevin T.'),
    createMember(),
    signInToDemoAccount('moderator'),
  ]);
  const { id } = await account.api.ratings.saveRating(club.id, { stars: 1, text: 'Never again.' });
  const report = await reporter.api.reports.createReport({
    targetType: 'rating',
    targetId: id,
    reason: 'Offensive',
  });
  await moderator.api.moderation.upholdReport(report.id);
  await launchForScreenshots(page, { path: `/clubs/${club.id}`, account });
  await scrollToCentre(page.getByText(/^Removed by a moderator/));
  await captureScreen(page, 'club-removed-rating');
  await pressButton(page, 'Options for your rating');
  await pressButton(page, 'Edit your rating');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWhenVisible(page.getByText(/stays hidden/), 'rate-removed');
  await account.api.users.deleteUser();
});

test('a club that has not loaded', async ({ page }) => {
  const { id } = await findDemoClub('Kesselraum');
  await stallRequests(page, /^\/clubs/);
  await launchForScreenshots(page, { path: `/clubs/${id}` });
  await captureScreen(page, 'club-loading');
  await failRequests(page, CLUB_REQUEST);
  await page.reload();
  await captureWhenVisible(page.getByRole('button', { name: 'Retry' }), 'club-error');
});

test('a club with only a cached summary', async ({ page, context }) => {
  await stallRequests(page, CLUB_REQUEST);
  await launchForScreenshots(page);
  await pressButton(page, /^Kesselraum.*favourites/);
  await captureWhenVisible(getHeading(page, 'Kesselraum'), 'club-summary-loading');
  await context.setOffline(true);
  await captureScreen(page, 'club-summary-offline');
});

test('an unknown club', async ({ page }) => {
  await launchForScreenshots(page, { path: `/clubs/${randomUUID()}` });
  await captureWhenVisible(getHeading(page, 'We can’t find'), 'club-not-found');
});

test('Rate, for the first time', async ({ page }) => {
  await openDemoClub(page, 'Kesselraum', await signInToDemoAccount('member'));
  await pressButton(page, 'Rate');
  await captureWhenVisible(page.getByText('Tap the stars'), 'rate-empty');
  await pressButton(page, 'Save');
  await captureWhenVisible(page.getByText('Choose 1 to 5 stars.'), 'rate-invalid');
  await selectStars(page, 'Your rating', 4);
  await page.getByRole('radio', { name: 'Casual', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Techno' }).click();
  await page
    .getByRole('textbox', { name: 'Your night' })
    .fill('Friendly door, great second floor. Bring cash for the cloakroom.');
  await captureScreen(page, 'rate-filled');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await stallRequests(page, CLUB_REQUEST);
  await pressButton(page, 'Rate');
  await captureWhenVisible(getHeading(page, 'How was'), 'rate-loading');
});

test('a toast over the photo counter', async ({ page, context }) => {
  await openDemoClub(page, 'Kesselraum', await signInToDemoAccount('member'));
  await context.setOffline(true);
  await pressButton(page, 'Following');
  await captureWhenVisible(page.getByRole('alert'), 'club-toast');
});

test('Rate, for editing', async ({ page }) => {
  await openDemoClub(page, 'Spiegelsaal 9', await signInToDemoAccount('member'));
  await pressButton(page, 'Edit rating');
  await captureWhenVisible(page.getByText('Unforgettable'), 'rate-edit');
  await pressButton(page, 'Delete');
  await captureWhenVisible(page.getByRole('alertdialog'), 'rate-delete');
});

test('Report', async ({ page }) => {
  await openDemoClub(page, 'Kesselraum', await signInToDemoAccount('member'));
  await pressButton(page, 'More options');
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'Wrong details' }).click();
  await captureScreen(page, 'report-club');
  await pressButton(page, 'Close');
  await page
    .getByRole('button', { name: /’s rating$/ })
    .first()
    .click();
  await pressButton(page, 'Report this rating');
  await pressButton(page, 'Send report');
  await captureWhenVisible(page.getByText('Choose a reason.'), 'report-invalid');
});
