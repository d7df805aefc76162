import { expect, test } from '@playwright/test';

import { createMember, signInToDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { failRequests, pressButton, selectStars, serveJson, stallRequests } from '../support/app';
import { BERLIN, findDemoClub, findEmptyArea } from '../support/clubs';
import { getClubRow, getMap } from '../support/map';
import { captureScreen, launchForScreenshots } from '../support/screenshots';

test('map and list', async ({ page, context }) => {
  await launchForScreenshots(page, { account: await signInToDemoAccount('member') });
  await expect(getClubRow(page, 'Kesselraum')).toBeAttached();
  await captureScreen(page, 'map');

  await pressButton(page, 'What the pins mean');
  await captureScreen(page, 'map-legend');
  await pressButton(page, 'Close');

  await pressButton(page, 'Expand the list');
  await captureScreen(page, 'map-list-full');
  await pressButton(page, 'Collapse the list');
  await captureScreen(page, 'map-list-collapsed');

  await pressButton(page, 'Expand the list');
  await context.setOffline(true);
  await captureScreen(page, 'map-offline');
});

test('hotspots', async ({ page }) => {
  await launchForScreenshots(page);
  await page.getByRole('radio', { name: 'Ibiza' }).click();
  await expect(getClubRow(page, 'Sol Negro')).toBeAttached();
  await captureScreen(page, 'map-city');

  await page.mouse.move(60, 230);
  await expect(async () => {
    await page.mouse.wheel(0, 250);
    expect(Number(await getMap(page).getAttribute('data-zoom'))).toBeLessThan(4);
  }).toPass({ intervals: [100] });
  await expect(page.getByRole('button', { name: 'Hotspot: Ibiza' })).toBeAttached();
  await captureScreen(page, 'map-hotspots');
});

test('pins at one address, while the list loads', async ({ page }) => {
  const clubs = await Promise.all(
    ['Kesselraum', 'Nachtfalter', 'Die Gesellschaft'].map(findDemoClub),
  );
  const pins = clubs.map(({ id, name, averageRating }) => ({ id, name, averageRating, ...BERLIN }));
  await stallRequests(page, /^\/clubs/);
  await serveJson(page, '/clubs/pins', { items: pins });
  await launchForScreenshots(page);
  await pressButton(page, 'Group of 3 clubs');
  await expect(page.getByText('Nachtfalter')).toBeInViewport();
  await captureScreen(page, 'map-shared-address');

  await pressButton(page, /^Kesselraum/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'club-pin-loading');
});

test('filters', async ({ page }) => {
  await launchForScreenshots(page);
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Techno' }).click();
  const countResponse = page.waitForResponse(/genres=house/);
  await page.getByRole('checkbox', { name: 'House' }).click();
  await countResponse;
  await captureScreen(page, 'filters');

  await selectStars(page, 'Minimum rating', 4);
  await page.getByRole('slider', { name: 'Radius' }).click({ position: { x: 22, y: 22 } });
  await captureScreen(page, 'filters-scrolled');
  await pressButton(page, /^Apply/);
  await expect(page.getByRole('heading', { name: 'Filters' })).toBeHidden();
  await captureScreen(page, 'map-radius');

  await pressButton(page, /^Filters/);
  await selectStars(page, 'Minimum rating', 5);
  await page.getByRole('checkbox', { name: 'Themed' }).click();
  await pressButton(page, 'Apply · 0 clubs');
  await expect(page.getByRole('heading', { name: 'Filters' })).toBeHidden();
  await captureScreen(page, 'map-no-match');
});

for (const location of ['denied', 'undetermined'] as const) {
  test(`location ${location}`, async ({ page }) => {
    await launchForScreenshots(page, { location });
    await expect(getClubRow(page, 'Kesselraum')).toBeAttached();
    await captureScreen(page, `map-location-${location}`);
  });
}

test('empty area', async ({ page }) => {
  await launchForScreenshots(page, { location: await findEmptyArea() });
  await expect(page.getByText('No clubs here yet')).toBeVisible();
  await captureScreen(page, 'map-empty');
});

test('empty area with a pending club', async ({ page }) => {
  const [account, location] = await Promise.all([createMember(), findEmptyArea()]);
  await account.api.clubs.createClub({ name: 'Polar Night', address: 'Lenina 1', ...location });
  await launchForScreenshots(page, { account, location });
  await expect(page.getByText('Your club is awaiting review')).toBeVisible();
  await captureScreen(page, 'map-pending-club');
});

test('loading', async ({ page }) => {
  await stallRequests(page, /^\/clubs/);
  await launchForScreenshots(page);
  await captureScreen(page, 'map-loading');
});

test('error', async ({ page }) => {
  await failRequests(page, /^\/clubs/);
  await launchForScreenshots(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'map-error');
});

test('a first launch offline', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await launchForScreenshots(page, { location: 'undetermined' });
  await expect(page.getByText('Not available offline')).toBeVisible();
  await captureScreen(page, 'map-offline-first-launch');
});

test('a build without a map key', async ({ page }) => {
  await launchForScreenshots(page, { storage: { 'preview.map': 'off' } });
  await expect(getClubRow(page, 'Kesselraum')).toBeAttached();
  await captureScreen(page, 'map-unavailable');
});

test('a crash while rendering', async ({ page }) => {
  const malformedClub = { ...(await findDemoClub('Kesselraum')), genres: null };
  await page.route(/\/clubs\?.*openNow/, (route) =>
    route.fulfill({ json: { items: [malformedClub] } }),
  );
  await launchForScreenshots(page);
  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(page.getByText('The music stopped')).toBeVisible();
  await captureScreen(page, 'app-crash');
});
