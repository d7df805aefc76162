import { expect, test, type Page } from '@playwright/test';

import { signInToDemoAccount } from '../support/accounts';
import {
  failRequests,
  fillField,
  pressButton,
  selectOption,
  serveJson,
  stallRequests,
} from '../support/app';
import { findDemoClub } from '../support/clubs';
import { buildEventInput } from '../support/events';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

async function openConsole(page: Page) {
  await launchForScreenshots(page, {
    path: '/profile',
    account: await signInToDemoAccount('manager'),
  });
  await pressButton(page, /^Manager console/);
}

test('manager console', async ({ page }) => {
  await openConsole(page);
  await expect(page.getByRole('button', { name: 'Manage Kesselraum' })).toBeVisible();
  await captureScreen(page, 'manager-console');

  await pressButton(page, 'Manage Kesselraum');
  const firstEvent = page.getByRole('button', { name: /\d\d:\d\d – / }).first();
  await expect(firstEvent).toBeVisible();
  await captureScreen(page, 'managed-club-upcoming');

  await firstEvent.click();
  await captureScreen(page, 'event-form-edit');

  await pressButton(page, /^Delete /);
  await captureScreen(page, 'event-form-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit details');
  await expect(page.getByRole('button', { name: 'Adjust the pin' })).toBeVisible();
  await captureScreen(page, 'edit-club');

  await pressButton(page, 'Close');
  await serveJson(page, `/clubs/${(await findDemoClub('Kesselraum')).id}/events`, { items: [] });
  await selectOption(page, 'Past');
  await page.getByText('No past events').scrollIntoViewIfNeeded();
  await captureScreen(page, 'managed-club-empty');

  await pressButton(page, 'New party');
  await fillField(page, 'Title', 'Druckkammer');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await selectOption(page, '12 weeks');
  await captureScreen(page, 'event-form-repeat');

  await fillField(page, 'Title', '');
  await page.getByLabel('End date').fill('2020-01-01');
  await pressButton(page, 'Post 12 parties');
  await captureScreen(page, 'event-form-invalid');
});

test('weekly party', async ({ page }) => {
  const club = await findDemoClub('Kesselraum');
  const event = {
    ...buildEventInput('Druckkammer'),
    id: 'event',
    clubId: club.id,
    description: '',
    seriesId: 'series',
  };
  await serveJson(page, `/clubs/${club.id}/events`, { items: [event] });
  await openConsole(page);
  await pressButton(page, 'Manage Kesselraum');
  await pressButton(page, /^Druckkammer, /);

  await pressButton(page, 'Save changes');
  await captureScreen(page, 'event-series-save');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Delete party');
  await captureScreen(page, 'event-series-delete');
});

test('manager loading and error', async ({ page }) => {
  await failRequests(page, /^\/me\/managed-clubs/);
  await openConsole(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'manager-console-error');

  await stallRequests(page, /^\/me\/managed-clubs/);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'manager-console-loading');
});

test('manager without clubs', async ({ page }) => {
  await serveJson(page, '/me/managed-clubs', { items: [] });
  await openConsole(page);
  await expect(page.getByText('No clubs to manage yet')).toBeVisible();
  await captureScreen(page, 'manager-console-empty');
});

test('managed club with a long name', async ({ page }) => {
  const [club, account] = await Promise.all([
    findDemoClub('Die Gesellschaft'),
    signInToDemoAccount('manager'),
  ]);
  await serveJson(page, '/me', { ...account.user, managedClubIds: [club.id] });
  await serveJson(page, '/me/managed-clubs', { items: [club] });
  await launchForScreenshots(page, { path: '/profile', account });
  await pressButton(page, /^Manager console/);
  await expect(page.getByText(club.name)).toBeVisible();
  await captureScreen(page, 'manager-console-long-name');

  await pressButton(page, `Manage ${club.name}`);
  await expect(page.getByRole('button', { name: 'New party' })).toBeVisible();
  await captureScreen(page, 'managed-club-long-name');
});
