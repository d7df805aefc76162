import { expect, test } from '@playwright/test';

import type { Coordinates, Genre } from '@/lib/api/schema';

import { createMember } from '../support/accounts';
import { launchApp, pressButton, selectStars } from '../support/app';
import { createApprovedClub, findEmptyArea } from '../support/clubs';
import { getClubRow, getMap, getPin, searchFor } from '../support/map';

function moveEast({ lat, lng }: Coordinates, distanceKm: number): Coordinates {
  return { lat, lng: lng + distanceKm / (111.195 * Math.cos((lat * Math.PI) / 180)) };
}

test('1. Location and map: two nearby clubs have pins and are listed by distance', async ({
  page,
}) => {
  const location = await findEmptyArea();
  await createApprovedClub({ name: 'Far Club', ...moveEast(location, -1.5) });
  await createApprovedClub({ name: 'Near Club', ...moveEast(location, 0.5) });

  await launchApp(page, { location });

  await expect(getPin(page, 'Near Club')).toBeInViewport();
  await expect(getPin(page, 'Far Club')).toBeInViewport();
  await expect(getClubRow(page, '(Near|Far) Club')).toContainText(['500 m', '1.5 km']);
});

test('2. Location denied: the map is on the first hotspot, with the settings banner', async ({
  page,
}) => {
  await launchApp(page, { location: 'denied' });

  await expect(getMap(page)).toHaveAttribute('data-lat', /^52\.[456]/);
  await expect(getMap(page)).toHaveAttribute('data-lng', /^13\.[34]/);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('3. City search: picking Berlin moves the map and loads its clubs', async ({ page }) => {
  await launchApp(page, { location: await findEmptyArea() });

  await searchFor(page, 'Berl');
  await pressButton(page, /^Berlin, Germany/);

  await expect(getMap(page)).toHaveAttribute('data-lng', /^13\.[34]/);
  await expect(getClubRow(page, 'Kesselraum')).toBeVisible();
});

test('4. Filters: techno with a minimum rating of 4 leaves only such clubs', async ({ page }) => {
  const [location, author] = await Promise.all([findEmptyArea(), createMember()]);
  const clubs: [name: string, genre: Genre, stars: number][] = [
    ['Good Techno', 'techno', 4],
    ['Poor Techno', 'techno', 3],
    ['Good House', 'house', 5],
  ];
  for (const [index, [name, genre, stars]] of clubs.entries()) {
    const club = await createApprovedClub({
      name,
      genres: [genre],
      ...moveEast(location, index - 1),
    });
    await author.api.ratings.saveRating(club.id, { stars });
  }
  await launchApp(page, { location });

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Techno' }).click();
  await selectStars(page, 'Minimum rating', 4);
  await pressButton(page, 'Apply · 1 club');

  await expect(getClubRow(page, '(Good|Poor) \\w+')).toHaveText([/Good Techno/]);
  await expect(getPin(page, '')).toHaveAccessibleName(/Good Techno/);
});
