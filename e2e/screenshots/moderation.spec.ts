import { expect, test } from '@playwright/test';

import { signInToDemoAccount } from '../support/accounts';
import { failRequests, pressButton, selectOption, serveJson, stallRequests } from '../support/app';
import { findQueueCard, openQueue } from '../support/catalogue';
import { findDemoClub } from '../support/clubs';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

test('moderation queue', async ({ page }) => {
  await launchForScreenshots(page, {
    path: '/profile',
    account: await signInToDemoAccount('moderator'),
  });
  await openQueue(page, 'Clubs');
  await expect(page.getByLabel('Map showing the club’s position').first()).toBeVisible();
  await captureScreen(page, 'moderation-clubs');

  await page.getByRole('button', { name: 'Reject club' }).first().click();
  await selectOption(page, 'This club is already on Nightpin.');
  await captureScreen(page, 'moderation-reject');

  await pressButton(page, 'Close');
  await selectOption(page, /^Claims/);
  await expect(page.getByText('Wiebke')).toBeVisible();
  await captureScreen(page, 'moderation-claims');

  await selectOption(page, /^Reports/);
  await expect(page.getByText('Hidden').first()).toBeVisible();
  await captureScreen(page, 'moderation-reports');

  await findQueueCard(page, 'Photo, VIP Tickets 24, Zuckerwatte');
  await captureScreen(page, 'moderation-reports-photo');

  const memberCard = await findQueueCard(page, 'Member, VIP Tickets 24');
  await captureScreen(page, 'moderation-reports-member');

  await memberCard.getByRole('button', { name: /^Suspend/ }).click();
  await pressButton(page, 'Suspend member');
  await expect(page.getByText('This can’t be empty.')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'suspend-user-invalid');

  await pressButton(page, 'Close');
  await pressButton(page, 'Suspended members');
  await expect(page.getByText('Cheap Guestlist')).toBeVisible();
  await captureScreen(page, 'suspended-users');
});

test('queue items after a related decision', async ({ page }) => {
  const [club, account, manager] = await Promise.all([
    findDemoClub('Kesselraum'),
    signInToDemoAccount('moderator'),
    signInToDemoAccount('manager'),
  ]);
  const { items: claims } = await account.api.moderation.listOpenClaims();
  const { items: reportedItems } = await account.api.moderation.listReportedItems();
  const clubItem = reportedItems.find((item) => item.targetType === 'club');
  const userItem = reportedItems.find((item) => item.targetType === 'user');
  await serveJson(page, '/moderation/claims', {
    items: [{ ...claims[0], club, managers: [manager.user] }],
  });
  await serveJson(page, '/moderation/reports', {
    items: [
      { ...userItem, isUserSuspended: true },
      { ...clubItem, club: { ...clubItem?.club, status: 'closed' } },
    ],
  });
  await launchForScreenshots(page, { path: '/profile', account });
  await openQueue(page, 'Claims');
  await expect(page.getByText(/^Already managed by/)).toBeVisible();
  await captureScreen(page, 'moderation-claims-managed');

  await selectOption(page, /^Reports/);
  await expect(page.getByText('Suspended', { exact: true })).toBeVisible();
  await captureScreen(page, 'moderation-reports-suspended');

  await page.getByRole('button', { name: 'Mark as fixed' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-reports-closed');
});

test('moderate club', async ({ page }) => {
  const [club, account] = await Promise.all([
    findDemoClub('Kesselraum'),
    signInToDemoAccount('moderator'),
  ]);
  await launchForScreenshots(page, { path: `/clubs/${club.id}`, account });
  await pressButton(page, 'More options');
  await pressButton(page, 'Moderate');
  await expect(page.getByRole('button', { name: 'Remove Tomasz W.' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'moderate-club');

  await pressButton(page, 'Close permanently');
  await captureScreen(page, 'moderate-club-close');
});

test('queue without items', async ({ page, context }) => {
  const account = await signInToDemoAccount('moderator');
  await stallRequests(page, /^\/moderation\/clubs/);
  await failRequests(page, /^\/moderation\/claims/);
  await serveJson(page, '/moderation/reports', { items: [] });
  await serveJson(page, '/moderation/counts', { clubs: 3, claims: 2, reports: 0 });
  await launchForScreenshots(page, { path: '/profile', account });
  await openQueue(page, 'Clubs');
  await captureScreen(page, 'moderation-loading');

  await selectOption(page, /^Claims/);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'moderation-error');

  await context.setOffline(true);
  await captureScreen(page, 'moderation-offline');

  await context.setOffline(false);
  await selectOption(page, /^Reports/);
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen(page, 'moderation-empty');

  await serveJson(page, '/me', { ...account.user, role: 'member' });
  await pressButton(page, 'Suspended members');
  await expect(page.getByRole('heading', { name: 'This is for moderators' })).toBeVisible();
  await captureScreen(page, 'moderation-refused');
});

test('pending club with a long name', async ({ page }) => {
  const [{ name }, account] = await Promise.all([
    findDemoClub('Die Gesellschaft'),
    signInToDemoAccount('moderator'),
  ]);
  const { items } = await account.api.moderation.listPendingClubs();
  await serveJson(page, '/moderation/clubs', { items: [{ ...items[0], name }] });
  await launchForScreenshots(page, { path: '/profile', account });
  await openQueue(page, 'Clubs');
  await expect(page.getByLabel('Map showing the club’s position')).toBeVisible();
  await captureScreen(page, 'moderation-clubs-long-name');

  await pressButton(page, 'Reject club');
  await captureScreen(page, 'moderation-reject-long-name');
});
