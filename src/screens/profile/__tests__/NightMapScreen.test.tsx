import { screen } from '@testing-library/react-native';

import { IBIZA } from '@dev/fake-api/database';
import { findButton, findHeading, pressControl } from '@dev/testing/testApp';

import { createProfileApp } from './profileTestApp';

const OPEN_NIGHT_MAP = /^Open your night map/;

function createAppWithTwoCities() {
  const app = createProfileApp();
  app.insertRatedClub({ name: 'Kesselraum' });
  app.insertFavourite({ name: 'Sol Negro', city: 'Ibiza', ...IBIZA });
  return app;
}

test('the profile summarises the rated and favourited clubs', async () => {
  await createAppWithTwoCities().openFromProfile();

  expect(screen.getByText('2 clubs in 2 cities')).toBeOnTheScreen();
});

test('a pin opens its club', async () => {
  await createAppWithTwoCities().openFromProfile(OPEN_NIGHT_MAP, /^Pin: Kesselraum/);

  expect(await findButton('Edit rating')).toBeOnTheScreen();
});

test('the list shows the user’s own stars', async () => {
  const app = createProfileApp();
  const club = { ...app.insertFavourite({ name: 'Prisma', averageRating: 4.6 }), ownStars: 3 };
  const activity = {
    ratingCount: 1,
    photoCount: 0,
    cityCount: 1,
    badges: [],
    genreMix: [],
    clubs: [club],
  };
  jest.spyOn(app.services.api.users, 'getActivity').mockResolvedValue(activity);

  await app.openFromProfile(OPEN_NIGHT_MAP);

  expect(await findButton('Prisma, Favourite, 3 stars')).toBeOnTheScreen();
});

test('a city chip moves the map and the list to that city', async () => {
  await createAppWithTwoCities().openFromProfile(OPEN_NIGHT_MAP);

  await pressControl('Ibiza', 'radio');

  expect(await findButton(/^Pin: Sol Negro/)).toBeOnTheScreen();
  expect(await findButton('Sol Negro, Favourite')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Kesselraum/ })).toBeNull();
});

test('a cluster of clubs at one address lists them', async () => {
  const app = createProfileApp();
  app.insertFavourite({ name: 'Oberdeck' });
  app.insertFavourite({ name: 'Unterdeck' });

  await app.openFromProfile(OPEN_NIGHT_MAP, /2 clubs/);

  expect(await findHeading(/^2 clubs at/)).toBeOnTheScreen();
});

test('a build without a map lists the clubs and mounts no map', async () => {
  const app = createAppWithTwoCities();
  app.services.map.isAvailable = false;

  await app.openFromProfile(OPEN_NIGHT_MAP);

  expect(await findButton(/^Kesselraum/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map of your clubs', { includeHiddenElements: true })).toBeNull();
});
