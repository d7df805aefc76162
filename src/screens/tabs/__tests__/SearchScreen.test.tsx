import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import type { ClubSummary } from '@/lib/api/schema';
import { IBIZA } from '@dev/fake-api/database';
import { insertClub } from '@dev/fake-api/factories';
import { createDeferred } from '@dev/testing/requests';
import {
  createTestApp,
  fillField,
  findButton,
  findHeading,
  pressControl,
} from '@dev/testing/testApp';

const SERVER_ERROR = new ApiError('internal', 'Broken.');

test('the hotspots show before typing', async () => {
  await createTestApp().launch('search');

  expect(await findButton('Ibiza, Spain')).toBeOnTheScreen();
});

test('a hotspot with clubs comes before one without', async () => {
  const app = createTestApp();
  app.database.hotspots[1]!.clubCount = 1;

  await app.launch('search');

  const [firstTile] = await screen.findAllByRole('button', { name: /^(Berlin|Ibiza), / });
  expect(firstTile).toHaveAccessibleName('Ibiza, 1 club');
});

test('typing finds clubs and cities', async () => {
  const app = createTestApp();
  insertClub(app.database, { name: 'Bernstein' });
  await app.launch('search');

  await fillField('Club or city', ' ber ');

  expect(await screen.findByText('Bernstein')).toBeOnTheScreen();
  expect(await findButton('Berlin, Germany')).toBeOnTheScreen();
});

test('picking a city shows its clubs on the map', async () => {
  const app = createTestApp();
  insertClub(app.database, { name: 'Sol Negro', ...IBIZA });
  await app.launch('search');
  await fillField('Club or city', 'Ibi');

  await pressControl('Ibiza, Spain');

  expect(await findButton(/^Pin: Sol Negro/)).toBeOnTheScreen();
});

describe('after picking a genre', () => {
  async function pickTechno() {
    const app = createTestApp();
    insertClub(app.database, { name: 'Kesselraum', genres: ['techno'] });
    insertClub(app.database, { name: 'Goldfisch', genres: ['pop'] });
    await app.launch('search');
    await fillField('Club or city', 'techno');
    await pressControl('Techno clubs');
  }

  test('the map lists only clubs of that genre', async () => {
    await pickTechno();

    expect(await findButton(/^Kesselraum, /)).toBeOnTheScreen();
    expect(screen.queryByText('Goldfisch')).toBeNull();
  });

  test('the map says that clubs without a known genre are skipped', async () => {
    await pickTechno();

    expect(await screen.findByText(/^Filters skip clubs/)).toBeOnTheScreen();
  });

  test('a search with results says that the filters apply', async () => {
    await pickTechno();
    await pressControl('Search', 'tab');

    await fillField('Club or city', 'Kessel');

    expect(await screen.findByText('Your filters may be hiding clubs.')).toBeOnTheScreen();
  });

  test('"Reset filters" reveals a searched club of another genre', async () => {
    await pickTechno();
    await pressControl('Search', 'tab');
    await fillField('Club or city', 'Goldfisch');
    await findHeading('Nothing fits your filters');

    await pressControl('Reset filters');

    expect(await findButton(/^Goldfisch, /)).toBeOnTheScreen();
  });
});

test('a picked result becomes a recent search', async () => {
  await createTestApp().launch('search');
  await pressControl('Ibiza, Spain');

  await pressControl('Search', 'tab');

  expect(await findHeading('Recent')).toBeOnTheScreen();
});

test('a late response does not replace a newer one', async () => {
  const app = createTestApp();
  const earlierClub = insertClub(app.database, { name: 'Prisma' });
  insertClub(app.database, { name: 'Goldfisch' });
  const earlierResponse = createDeferred<{ items: ClubSummary[] }>();
  const searchClubs = jest
    .spyOn(app.services.api.clubs, 'searchClubs')
    .mockReturnValueOnce(earlierResponse.promise);
  await app.launch('search');
  await fillField('Club or city', 'Pri');
  await waitFor(() => expect(searchClubs).toHaveBeenCalled());
  await fillField('Club or city', 'Gold');
  await screen.findByText('Goldfisch');

  earlierResponse.resolve({ items: [earlierClub] });
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.queryByText('Prisma')).toBeNull();
});

test('a search without results says so', async () => {
  await createTestApp().launch('search');

  await fillField('Club or city', 'Qwxz');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('a repeated search finds a club that was approved meanwhile', async () => {
  const app = createTestApp();
  await app.launch('search');
  await fillField('Club or city', 'Tresor');
  await screen.findByText('Nothing found');
  await fillField('Club or city', '');
  insertClub(app.database, { name: 'Tresor' });

  await fillField('Club or city', 'Tresor');

  expect(await findButton(/^Tresor, /)).toBeOnTheScreen();
});

test('offline, the filter sheet shows no count for a changed draft', async () => {
  const app = createTestApp();
  insertClub(app.database, { name: 'Bernstein' });
  await app.launch('search');
  await fillField('Club or city', 'Bern');
  await pressControl('Filters');
  await findButton('Apply · 1 club');
  await app.setConnected(false);

  await pressControl('Techno', 'checkbox');

  expect(await findButton('Apply')).toBeOnTheScreen();
});

test('a failed club search shows its error', async () => {
  const app = createTestApp();
  jest.spyOn(app.services.api.clubs, 'searchClubs').mockRejectedValue(SERVER_ERROR);
  await app.launch('search');

  await fillField('Club or city', 'Ber');

  expect(await screen.findByText('Broken.')).toBeOnTheScreen();
});

test('a search that fails for clubs and cities shows one error', async () => {
  const app = createTestApp();
  jest.spyOn(app.services.api.clubs, 'searchClubs').mockRejectedValue(SERVER_ERROR);
  jest.spyOn(app.services.api.geo, 'searchCities').mockRejectedValue(SERVER_ERROR);
  await app.launch('search');

  await fillField('Club or city', 'Ber');

  expect(await screen.findByText('City search isn’t working right now.')).toBeOnTheScreen();
  expect(screen.queryByText('Broken.')).toBeNull();
});

describe('when the city search fails', () => {
  async function searchWithFailure() {
    const app = createTestApp();
    insertClub(app.database, { name: 'Bernstein' });
    jest.spyOn(app.services.api.geo, 'searchCities').mockRejectedValueOnce(SERVER_ERROR);
    await app.launch();
    await findButton(/^Bernstein, /);
    await pressControl('Search', 'tab');
    await fillField('Club or city', 'Ber');
    await screen.findByText('City search isn’t working right now.');
  }

  test('the cached clubs are searched', async () => {
    await searchWithFailure();

    expect(screen.getByText('Clubs saved on your phone')).toBeOnTheScreen();
    expect(await findButton(/^Bernstein, /)).toBeOnTheScreen();
  });

  test('Retry searches the server for cities and clubs', async () => {
    await searchWithFailure();

    await pressControl('Retry');

    expect(await findButton('Berlin, Germany')).toBeOnTheScreen();
    expect(await findButton(/^Bernstein, /)).toBeOnTheScreen();
    expect(screen.queryByText('Clubs saved on your phone')).toBeNull();
  });
});
