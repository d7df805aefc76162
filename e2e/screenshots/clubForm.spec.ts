import { expect, test } from '@playwright/test';

import { signInToDemoAccount } from '../support/accounts';
import {
  failRequests,
  fillField,
  pressButton,
  selectOption,
  serveJson,
  stallRequests,
  toggleOption,
} from '../support/app';
import { openAddClub } from '../support/catalogue';
import { findDemoClub } from '../support/clubs';
import { getClubRow } from '../support/map';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

test('add club', async ({ page }) => {
  await launchForScreenshots(page, {
    path: '/search',
    account: await signInToDemoAccount('member'),
  });
  await openAddClub(page, 'Kesselraum');
  await expect(page.getByRole('heading', { name: 'Put it on the map' })).toBeVisible();
  await captureScreen(page, 'add-club-empty');

  await fillField(page, 'Address', 'Köpenicker');
  await expect(page.getByRole('button', { name: /^Köpenicker, Berlin/ })).toBeVisible();
  await captureScreen(page, 'add-club-suggestions');

  await pressButton(page, /^Köpenicker, Berlin/);
  await page.getByText('In Berlin, Germany').scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-club-picked');

  await pressButton(page, 'Send for review');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'add-club-invalid');

  await pressButton(page, 'Move the pin to the door');
  await captureScreen(page, 'add-club-pin');

  await pressButton(page, 'Back');
  await fillField(page, 'Address', 'Köpenicker Str');
  await pressButton(page, /^Köpenicker Straße 131/);
  for (const name of ['Techno', 'House', 'Friday', 'Saturday']) {
    await toggleOption(page, name);
  }
  await pressButton(page, 'Add different hours');
  await toggleOption(page, 'Sunday');
  await toggleOption(page, 'Until late');
  await captureScreen(page, 'add-club-hours');

  await selectOption(page, 'Moderate');
  await fillField(page, 'Website', 'kesselraum.example');
  await captureScreen(page, 'add-club-details');

  await pressButton(page, 'Send for review');
  await expect(page.getByRole('button', { name: 'Add anyway' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'add-club-duplicate');

  await serveJson(page, '/clubs', { ...(await findDemoClub('Kesselraum')), cover: undefined });
  await pressButton(page, 'Add anyway');
  await expect(page.getByText('Awaiting review')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'add-club-sent');
});

test('form without a map', async ({ page }) => {
  const account = await signInToDemoAccount('member');
  await launchForScreenshots(page, { path: '/search', account, storage: { 'preview.map': 'off' } });
  await openAddClub(page, 'Funkhaus');
  await failRequests(page, /^\/geo\/address/);
  await fillField(page, 'Address', 'Nalepastraße 18');
  await pressButton(page, 'Send for review');
  await expect(page.getByText('No suggestions right now')).toBeVisible();
  await captureScreen(page, 'add-club-without-map');
});

test('edit a club with imported hours', async ({ page }) => {
  const [{ id }, account] = await Promise.all([
    findDemoClub('Kesselraum'),
    signInToDemoAccount('manager'),
  ]);
  await serveJson(page, `/clubs/${id}`, {
    ...(await account.api.clubs.getClub(id)),
    hours: [],
    hoursNote: 'Mar-Dec: Sa,Su,PH 00:00-24:00',
  });
  await launchForScreenshots(page, { path: '/profile', account });
  await pressButton(page, /^Manager console/);
  await pressButton(page, 'Manage Kesselraum');
  await pressButton(page, 'Edit details');
  await page
    .getByText(/^Imported note/)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'edit-club-hours-note');

  await pressButton(page, 'Remove');
  await captureScreen(page, 'edit-club-hours-note-removed');
});

test('claims and submissions', async ({ page }) => {
  await launchForScreenshots(page, {
    path: '/profile',
    account: await signInToDemoAccount('member'),
  });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Claim a club');
  await captureScreen(page, 'claim-find');

  await fillField(page, 'Your club’s name', 'Qwxz');
  await expect(page.getByText('No club by that name')).toBeVisible();
  await captureScreen(page, 'claim-find-empty');

  await fillField(page, 'Your club’s name', 'G');
  await expect(getClubRow(page, 'Goldfisch')).toBeVisible();
  await captureScreen(page, 'claim-find-results');

  await getClubRow(page, 'Goldfisch').click();
  await fillField(page, 'How are you connected?', 'I book the nights. Call our office to check.');
  await captureScreen(page, 'claim-form');

  await serveJson(page, '/claims', {});
  await pressButton(page, 'Send claim');
  await expect(page.getByText('Your claim is in')).toBeVisible();
  await captureScreen(page, 'claim-sent');

  await pressButton(page, 'See your submissions');
  await expect(page.getByText('Not approved')).toBeVisible();
  await captureScreen(page, 'submissions-claims');

  await selectOption(page, 'Clubs');
  await expect(page.getByText('Lichthof Süd')).toBeVisible();
  await captureScreen(page, 'submissions-clubs');

  await serveJson(page, '/me/claims', { items: [] });
  await selectOption(page, 'Claims');
  await expect(page.getByText('Do you run a club?')).toBeVisible();
  await captureScreen(page, 'submissions-empty');
});

test('open claim', async ({ page }) => {
  const [club, account] = await Promise.all([
    findDemoClub('Goldfisch'),
    signInToDemoAccount('member'),
  ]);
  await serveJson(page, '/me', { ...account.user, openClaimClubIds: [club.id] });
  await launchForScreenshots(page, { path: '/profile', account });
  await page.getByRole('button', { name: /^Your submissions, / }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-open-submissions');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Claim a club');
  await fillField(page, 'Your club’s name', club.name);
  await expect(getClubRow(page, club.name)).toBeVisible();
  await captureScreen(page, 'claim-find-open');

  await getClubRow(page, club.name).click();
  await expect(page.getByRole('heading', { name: 'Your claim is awaiting review' })).toBeVisible();
  await captureScreen(page, 'claim-open');
});

test('submissions loading and error', async ({ page }) => {
  await stallRequests(page, /^\/me\/clubs/);
  await failRequests(page, /^\/me\/claims/);
  await launchForScreenshots(page, {
    path: '/profile',
    account: await signInToDemoAccount('member'),
  });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Your submissions');
  await captureScreen(page, 'submissions-loading');

  await selectOption(page, 'Claims');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'submissions-error');
});

test('claim of a club with a long name', async ({ page }) => {
  const [club, account] = await Promise.all([
    findDemoClub('Die Gesellschaft'),
    signInToDemoAccount('member'),
  ]);
  await serveJson(page, '/claims', {});
  await launchForScreenshots(page, { path: '/profile', account });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Claim a club');
  await fillField(page, 'Your club’s name', 'Die Gesellschaft');
  await getClubRow(page, club.name).click();
  await fillField(page, 'How are you connected?', 'I book the nights. Call our office to check.');
  await captureScreen(page, 'claim-form-long-name');

  await pressButton(page, 'Send claim');
  await expect(page.getByText('Your claim is in')).toBeVisible();
  await captureScreen(page, 'claim-sent-long-name');
});
