import { expect, test, type Page } from '@playwright/test';
import moment from 'moment';

import { createMember } from '../support/accounts';
import { launchApp, pressButton } from '../support/app';
import { createApprovedClub, createManager } from '../support/clubs';
import { buildEventInput, createEvent } from '../support/events';

/** Opens the feed of a new club's follower, and waits until it has subscribed to that club. */
async function openFollowerFeed(page: Page) {
  const [club, account] = await Promise.all([createApprovedClub(), createMember()]);
  await account.api.follows.addClub(club.id);
  const sentFrames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sentFrames.push(String(payload))),
  );
  await launchApp(page, { path: '/feed', account });
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await expect.poll(() => sentFrames.join()).toContain(club.id);
  return { club, manager: await createManager(club.id) };
}

async function readReminders(page: Page): Promise<unknown> {
  return JSON.parse(await page.evaluate(() => localStorage.getItem('preview.reminders') ?? '[]'));
}

function buildExpectedReminder({ title, startsAt }: { title: string; startsAt: string }) {
  return { title, triggerAt: moment(startsAt).subtract(2, 'hours').toISOString() };
}

test('an open Feed shows a newly posted party without a refresh', async ({ page }) => {
  const { club, manager } = await openFollowerFeed(page);

  await createEvent(manager, club.id, buildEventInput('Aurora Rave'));

  await expect(page.getByRole('button', { name: /^Aurora Rave, / })).toBeVisible();
});

test('a reminder is rescheduled when the manager edits the party', async ({ page }) => {
  const { club, manager } = await openFollowerFeed(page);
  const party = await createEvent(manager, club.id, buildEventInput('Aurora Rave'));
  await page.getByRole('switch', { name: 'Remind me of Aurora Rave' }).click();
  await pressButton(page, 'Allow');
  await expect.poll(() => readReminders(page)).toMatchObject([buildExpectedReminder(party)]);

  const editedParty = await manager.api.events.updateEvent(
    party.id,
    buildEventInput('Aurora Rave II', 72),
  );

  await expect.poll(() => readReminders(page)).toMatchObject([buildExpectedReminder(editedParty)]);
});
