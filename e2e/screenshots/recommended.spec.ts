import { expect, test } from '@playwright/test';

import { signInToDemoAccount } from '../support/accounts';
import { failRequests, openTab, pressButton, stallRequests } from '../support/app';
import { createApprovedClub, findEmptyArea } from '../support/clubs';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

const path = '/recommended';

test('member', async ({ page, context }) => {
  await launchForScreenshots(page, { path, account: await signInToDemoAccount('member') });
  await expect(page.getByText(/^Picked for your taste, .* of you$/)).toBeVisible();
  await captureScreen(page, 'recommended-all');

  await page.getByRole('radio', { name: 'New to me' }).click();
  await expect(page.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
  await captureScreen(page, 'recommended-new-to-me');

  await context.setOffline(true);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'recommended-offline');
});

test('planning another city', async ({ page }) => {
  await launchForScreenshots(page, { account: await signInToDemoAccount('member') });
  await page.getByRole('radio', { name: 'Ibiza' }).click();
  await openTab(page, 'Recommended');
  await pressButton(page, 'See picks');
  await expect(page.getByRole('button', { name: /^Sol Negro, / })).toBeVisible();
  await captureScreen(page, 'recommended-distant-city');
});

test('guest without a location', async ({ page }) => {
  await launchForScreenshots(page, { path, location: 'denied' });
  await expect(page.getByText('Follow or rate a club to get tailored picks')).toBeVisible();
  await captureScreen(page, 'recommended-guest-city');
});

test('sparse area', async ({ page }) => {
  const location = await findEmptyArea();
  await launchForScreenshots(page, { path, location });
  await expect(page.getByText('No clubs around here yet')).toBeVisible();
  await captureScreen(page, 'recommended-empty');

  await createApprovedClub({
    ...location,
    name: 'The Society for the Advancement of Dancing Through the Long Northern Polar Night',
  });
  await page.reload();
  await expect(page.getByText('Close by')).toBeVisible();
  await captureScreen(page, 'recommended-sparse');

  await page.getByRole('radio', { name: 'Open tonight' }).click();
  await expect(page.getByText('A quiet night')).toBeVisible();
  await captureScreen(page, 'recommended-none-tonight');
});

test('loading and error', async ({ page }) => {
  await stallRequests(page, /^\/recommended/);
  await launchForScreenshots(page, { path });
  await captureScreen(page, 'recommended-loading');

  await failRequests(page, /^\/recommended/);
  await page.getByRole('radio', { name: 'Open tonight' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'recommended-error');
});
