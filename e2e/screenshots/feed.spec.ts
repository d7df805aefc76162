import { expect, test, type Page } from '@playwright/test';

import { createMember, signInToDemoAccount } from '../support/accounts';
import { failRequests, pressButton, stallRequests } from '../support/app';
import { createApprovedClub, createManager, findDemoClub } from '../support/clubs';
import { buildEventInput, createEvent } from '../support/events';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

const MINUTE_MS = 60_000;

test.use({ timezoneId: 'Europe/Berlin' });

function getReminderSwitches(page: Page) {
  return page.getByRole('switch', { name: /^Remind me of/ });
}

test('feed', async ({ page, context }) => {
  const account = await signInToDemoAccount('member');
  const { items: parties } = await account.api.events.listFeed({ kind: 'party' });
  // The first party is then under way, whatever the real time.
  await page.clock.setSystemTime(Date.parse(parties[0]!.startsAt) + 41 * MINUTE_MS);
  await launchForScreenshots(page, { path: '/feed', account });
  const activeParty = page.getByRole('button', { name: /, On now, / }).first();
  await expect(activeParty).toBeVisible();
  await captureScreen(page, 'feed-tonight');

  await activeParty.click();
  await expect(page.getByRole('button', { name: 'View club' })).toBeVisible();
  await captureScreen(page, 'event-sheet-on-now');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Promotions' }).click();
  await expect(page.getByRole('button', { name: /until|ends in/ }).first()).toBeVisible();
  await captureScreen(page, 'feed-promotions');

  await page.getByRole('radio', { name: 'All' }).click();
  await getReminderSwitches(page).last().click();
  await pressButton(page, 'Allow');
  await expect(page.getByText(/We’ll remind you/)).toBeVisible();
  await captureScreen(page, 'feed-reminder-set');

  await context.setOffline(true);
  await page.mouse.wheel(0, 700);
  await expect(page.getByText(/We’ll remind you/)).toBeHidden();
  await captureScreen(page, 'feed-offline');
});

test('loading and error', async ({ page }) => {
  await stallRequests(page, /^\/feed/);
  await launchForScreenshots(page, { path: '/feed', account: await signInToDemoAccount('member') });
  await captureScreen(page, 'feed-loading');

  await failRequests(page, /^\/feed/);
  await page.getByRole('radio', { name: 'Parties' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'feed-error');
});

test('guest', async ({ page }) => {
  await launchForScreenshots(page, { path: '/feed' });
  await expect(page.getByRole('button', { name: /^Follow / }).first()).toBeVisible();
  await captureScreen(page, 'feed-guest');

  await page.getByRole('button', { name: 'Find clubs to follow' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed-suggestions');
});

test('empty', async ({ page }) => {
  const account = await createMember();
  await launchForScreenshots(page, { path: '/feed', account });
  await expect(page.getByRole('button', { name: /^Follow / }).first()).toBeVisible();
  await captureScreen(page, 'feed-no-follows');

  const clubWithoutEvents = await findDemoClub('Nachtfalter');
  await account.api.follows.addClub(clubWithoutEvents.id);
  await page.reload();
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await account.api.follows.removeClub(clubWithoutEvents.id);
  await captureScreen(page, 'feed-nothing-planned');
});

test('events of a club', async ({ page }) => {
  const club = await findDemoClub('Kesselraum');
  await launchForScreenshots(page, {
    path: `/clubs/${club.id}`,
    account: await signInToDemoAccount('member'),
  });
  await pressButton(page, 'Upcoming parties: See all');
  await expect(page.getByRole('button', { name: 'Following Kesselraum' })).toBeVisible();
  await expect(getReminderSwitches(page).first()).toBeVisible();
  await captureScreen(page, 'club-events-list');

  await page
    .getByRole('button', { name: /, \w+day \d+ \w+, / })
    .first()
    .click();
  const reminderSwitch = page.getByRole('switch', { name: 'Remind me', exact: true });
  await expect(reminderSwitch).toBeVisible();
  await captureScreen(page, 'event-sheet-upcoming');

  await reminderSwitch.click();
  await pressButton(page, 'Don’t Allow');
  await expect(page.getByRole('alertdialog', { name: 'Notifications are off' })).toBeVisible();
  await captureScreen(page, 'event-sheet-notifications-off');
});

test('events of a club that cannot load', async ({ page, context }) => {
  const club = await findDemoClub('Kesselraum');
  await stallRequests(page, /\/events$/);
  await launchForScreenshots(page, { path: `/clubs/${club.id}` });
  await pressButton(page, 'Upcoming parties: See all');
  await captureScreen(page, 'club-events-loading');

  await context.setOffline(true);
  await captureScreen(page, 'club-events-offline');
});

test('long names without a photo', async ({ page }) => {
  const club = await createApprovedClub({
    name: 'The Society for the Advancement of Dancing Through the Long Northern Polar Night',
  });
  const account = await createManager(club.id);
  const title = 'Twenty Years of Aurora: the Residents Play Back to Back Until the Sun Comes Back';
  const parties = await Promise.all(
    [0, 48].map((hoursFromNow) =>
      createEvent(account, club.id, buildEventInput(title, hoursFromNow)),
    ),
  );
  await account.api.follows.addClub(club.id);
  const storage = {
    'nightpin.reminders': JSON.stringify({ state: { areAllEnabled: true }, version: 1 }),
    'preview.permission.notifications': 'blocked',
  };
  await launchForScreenshots(page, { path: '/feed', account, storage });
  await expect(page.getByText('On now')).toBeVisible();
  await captureScreen(page, 'feed-notifications-off');

  await pressButton(page, /, On now, /);
  await pressButton(page, 'View club');
  await failRequests(page, /\/events$/);
  await pressButton(page, 'Upcoming parties: See all');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'club-events-error');

  await page.unrouteAll();
  await Promise.all(parties.map(({ id }) => account.api.events.deleteEvent(id)));
  await expect(page.getByText(/^Followers see new parties/)).toBeVisible();
  await captureScreen(page, 'club-events-empty');
});
