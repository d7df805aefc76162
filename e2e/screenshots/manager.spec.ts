import { expect, test } from '@playwright/test';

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
import { captureScreen, launchForScreenshots } from '../support/screenshots';

test('manager console', async ({ page }) => {
  await launchForScreenshots(page, {
    path: '/profile',
    account: await signInToDemoAccount('manager'),
  });
  await pressButton(page, /^Manager console/);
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

test('manager loading and error', async ({ page }) => {
  await failRequests(page, /^\/me\/managed-clubs/);
  await launchForScreenshots(page, {
    path: '/profile',
    account: await signInToDemoAccount('manager'),
  });
  await pressButton(page, /^Manager console/);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'manager-console-error');

  await stallRequests(page, /^\/me\/managed-clubs/);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'manager-console-loading');
});

test('manager without clubs', async ({ page }) => {
  await serveJson(page, '/me/managed-clubs', { items: [] });
  await launchForScreenshots(page, {
    path: '/profile',
    account: await signInToDemoAccount('manager'),
  });
  await pressButton(page, /^Manager console/);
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
