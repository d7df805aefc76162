import { expect, test, type Page } from '@playwright/test';

import { createMember, signInToDemoAccount } from '../support/accounts';
import { fillField, launchApp, pressButton } from '../support/app';
import { createUniqueName, findQueueCard, openAddClub, openQueue } from '../support/catalogue';
import { createApprovedClub, createManager } from '../support/clubs';
import { getClubRow } from '../support/map';

test('an approved claimant posts a party that reaches a follower’s Feed', async ({
  page,
  browser,
}) => {
  test.slow();
  const [club, claimant, follower, moderator] = await Promise.all([
    createApprovedClub({ name: createUniqueName('Tundra') }),
    createMember('Olga'),
    createMember(),
    signInToDemoAccount('moderator'),
  ]);
  await follower.api.follows.addClub(club.id);
  await launchApp(page, { path: '/profile', account: claimant });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Claim a club');
  await fillField(page, 'Your club’s name', club.name);
  await getClubRow(page, club.name).click();
  await fillField(page, 'How are you connected?', 'I own it.');
  await pressButton(page, 'Send claim');
  await expect(page.getByText('Your claim is in')).toBeVisible();

  const moderatorPage = await browser.newPage();
  await launchApp(moderatorPage, { path: '/profile', account: moderator });
  await openQueue(moderatorPage, 'Claims');
  const card = await findQueueCard(moderatorPage, `Olga for ${club.name}`);
  await card.getByRole('button', { name: 'Approve claim' }).click();
  await expect(card).toBeHidden();
  await moderatorPage.close();

  await pressButton(page, 'See your submissions');
  await pressButton(page, 'Manage club');
  await pressButton(page, 'New party');
  await fillField(page, 'Title', 'White Nights');
  await page.getByLabel('Start time').fill('22:30');
  await pressButton(page, 'Post party');
  await expect(page.getByRole('button', { name: /^White Nights, / })).toBeVisible();

  const followerPage = await browser.newPage();
  await launchApp(followerPage, { path: '/feed', account: follower });
  await expect(
    followerPage.getByRole('button', { name: /White Nights.*22:30 – 05:30/ }),
  ).toBeVisible();
  await followerPage.close();
});

/** Returns a club as it was created, and as it is saved after its manager has dragged the map. */
async function moveClubEast(page: Page) {
  const club = await createApprovedClub({
    hours: [
      { weekday: 5, open: '23:00', close: '00:00' },
      { weekday: 6, open: '00:00', close: '00:00' },
      { weekday: 0, open: '00:00', close: null },
    ],
  });
  const manager = await createManager(club.id);
  await page.clock.install();
  await launchApp(page, { path: '/profile', account: manager });
  await pressButton(page, /^Manager console/);
  await pressButton(page, `Manage ${club.name}`);
  await pressButton(page, 'Edit details');
  await pressButton(page, 'Adjust the pin');
  const map = page.getByRole('region', { name: 'Map for placing the pin' });
  await expect(map).toHaveAttribute('data-zoom');

  await map.dragTo(map, { sourcePosition: { x: 250, y: 200 }, targetPosition: { x: 100, y: 200 } });
  // The map reports its region shortly after a gesture.
  await page.clock.fastForward(1000);
  await pressButton(page, 'Confirm pin');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('button', { name: 'Edit details' })).toBeVisible();
  return { club, savedClub: await manager.api.clubs.getClub(club.id) };
}

test('dragging the map moves a club', async ({ page }) => {
  const { club, savedClub } = await moveClubEast(page);

  expect(savedClub.lng).toBeGreaterThan(club.lng);
});

test('moving a club leaves its hours unchanged', async ({ page }) => {
  const { club, savedClub } = await moveClubEast(page);

  expect(savedClub.hours).toEqual(club.hours);
});

test('focusing the address scrolls it to the top, to make room for suggestions', async ({
  page,
}) => {
  await launchApp(page, { path: '/search', account: await createMember() });
  await openAddClub(page, 'Funkhaus');

  await page.getByRole('textbox', { name: 'Address' }).click();

  await expect(page.getByRole('textbox', { name: 'Club name' })).not.toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Address' })).toBeInViewport();
});
