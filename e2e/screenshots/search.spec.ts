import { expect, test } from '@playwright/test';

import { failRequests, openTab, pressButton, stallRequests } from '../support/app';
import { getClubRow, searchFor } from '../support/map';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

test('search', async ({ page, context }) => {
  await launchForScreenshots(page);
  await openTab(page, 'Search');
  await expect(page.getByRole('button', { name: /^Ibiza/ })).toBeVisible();
  await captureScreen(page, 'search-hotspots');

  await searchFor(page, 'Ber');
  await expect(getClubRow(page, 'Bernstein')).toBeVisible();
  await captureScreen(page, 'search-results');

  await pressButton(page, /^Berlin, Germany/);
  await openTab(page, 'Search');
  await captureScreen(page, 'search-recent');

  await searchFor(page, 'Qwxz');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'search-empty');

  await context.setOffline(true);
  await searchFor(page, 'raum');
  await captureScreen(page, 'search-offline');
});

test('loading and error', async ({ page }) => {
  await stallRequests(page, /^\/(clubs\/search|geo)/);
  await launchForScreenshots(page);
  await searchFor(page, 'Sol');
  await captureScreen(page, 'search-loading');

  await failRequests(page, /^\/clubs\/search/);
  await searchFor(page, 'Sol Negro');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'search-error');

  await failRequests(page, /^\/geo/);
  await searchFor(page, 'raum');
  await expect(page.getByText('Clubs saved on your phone')).toBeVisible();
  await captureScreen(page, 'search-cities-error');
});

test('a genre and its filter', async ({ page }) => {
  await launchForScreenshots(page);
  await searchFor(page, 'Techno');
  await expect(page.getByText('Can’t find your club?')).toBeVisible();
  await captureScreen(page, 'search-genre');

  await pressButton(page, 'Techno clubs');
  await searchFor(page, 'Goldfisch');
  await expect(page.getByText('Nothing fits your filters')).toBeVisible();
  await captureScreen(page, 'search-filtered-out');

  await searchFor(page, 'Kessel');
  await expect(page.getByText('Your filters may be hiding clubs.')).toBeVisible();
  await captureScreen(page, 'search-filtered');
});
