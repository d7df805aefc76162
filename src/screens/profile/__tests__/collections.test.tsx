import { screen } from '@testing-library/react-native';

import { insertClub, insertPhoto } from '@dev/fake-api/factories';
import { findButton, findHeading, pressControl } from '@dev/testing/testApp';

import { createProfileApp } from './profileTestApp';

const SEE_ALL_FAVOURITES = /^Favourites: See all/;
const REMOVE_FAVOURITE = 'Remove Kesselraum from favourites';

test.each([
  ['0 ratings', 'How was last night?'],
  ['0 photos', 'Show us the dance floor'],
  ['0 following', 'Never miss a party'],
  ['0 cities', 'Put your first pin on the map'],
  ['History', 'No points yet'],
])('"%s" opens an empty state', async (buttonName, expectedTitle) => {
  await createProfileApp().openFromProfile(buttonName);

  expect(await findHeading(expectedTitle)).toBeOnTheScreen();
});

describe('favourites', () => {
  test('a closed club keeps its label', async () => {
    const app = createProfileApp();
    app.insertFavourite({ status: 'closed' });

    await app.openFromProfile(SEE_ALL_FAVOURITES);

    expect(await findButton(/Permanently closed, Not rated yet/)).toBeOnTheScreen();
  });

  test('the next page loads at the end of the list', async () => {
    const app = createProfileApp();
    const firstPage = { items: [app.insertFavourite()], nextCursor: 'next' };
    const secondPage = { items: [app.insertFavourite({ name: 'Kesselraum' })] };
    jest
      .spyOn(app.services.api.favourites, 'listClubs')
      .mockImplementation(async (cursor) => (cursor ? secondPage : firstPage));

    await app.openFromProfile(SEE_ALL_FAVOURITES);

    expect(await findButton(REMOVE_FAVOURITE)).toBeOnTheScreen();
  });

  test('removing the last one leaves the empty state', async () => {
    const app = createProfileApp();
    app.insertFavourite({ name: 'Kesselraum' });

    await app.openFromProfile(SEE_ALL_FAVOURITES, REMOVE_FAVOURITE);

    expect(await findHeading('Keep your best nights close')).toBeOnTheScreen();
    expect(app.user.favouriteClubIds).toEqual([]);
  });

  test('declining the confirmation keeps the favourite', async () => {
    const app = createProfileApp();
    const club = app.insertFavourite({ name: 'Kesselraum' });
    jest.mocked(app.services.dialogs.confirm).mockResolvedValue(false);

    await app.openFromProfile(SEE_ALL_FAVOURITES, REMOVE_FAVOURITE);

    expect(app.services.dialogs.confirm).toHaveBeenCalled();
    expect(app.user.favouriteClubIds).toEqual([club.id]);
  });

  test('removing one offline shows the offline toast', async () => {
    const app = createProfileApp();
    app.insertFavourite({ name: 'Kesselraum' });
    await app.openFromProfile(SEE_ALL_FAVOURITES);
    await findButton(REMOVE_FAVOURITE);
    await app.setConnected(false);

    await pressControl(REMOVE_FAVOURITE);

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });
});

test('a followed club can be unfollowed', async () => {
  const app = createProfileApp();
  app.user.followedClubIds.push(insertClub(app.database, { name: 'Goldfisch' }).id);

  await app.openFromProfile('1 following', 'Unfollow Goldfisch');

  expect(await screen.findByText('Never miss a party')).toBeOnTheScreen();
  expect(app.user.followedClubIds).toEqual([]);
});

describe('own ratings', () => {
  test('deleting one corrects the count on the profile', async () => {
    const app = createProfileApp();
    app.insertRatedClub({ name: 'Prisma' });

    await app.openFromProfile('1 rating', 'Delete your rating of Prisma', 'Back');

    expect(await findButton('0 ratings')).toBeOnTheScreen();
    expect(app.database.ratings).toEqual([]);
  });

  test('editing one opens the filled form', async () => {
    const app = createProfileApp();
    app.insertRatedClub({ name: 'Prisma' }, 'Great sound.');

    await app.openFromProfile('Edit your rating of Prisma');

    expect(await screen.findByDisplayValue('Great sound.')).toBeOnTheScreen();
  });
});

describe('own photos', () => {
  function createAppWithPhoto({ hidden } = { hidden: false }) {
    const app = createProfileApp();
    const clubId = insertClub(app.database, { name: 'Prisma' }).id;
    insertPhoto(app.database, { clubId, author: app.user, caption: 'Lasers', hidden });
    return app;
  }

  test('a photo opens in the viewer', async () => {
    await createAppWithPhoto().openFromProfile('1 photo', 'Your photo of Prisma');

    expect(await screen.findByText('Lasers')).toBeOnTheScreen();
  });

  test('a hidden photo is labelled', async () => {
    await createAppWithPhoto({ hidden: true }).openFromProfile();

    expect(await findButton('Your photo of Prisma, Hidden')).toBeOnTheScreen();
  });

  test('deleting one corrects the count on the profile', async () => {
    const app = createAppWithPhoto();

    await app.openFromProfile('1 photo', 'Delete your photo of Prisma', 'Back');

    expect(await findButton('0 photos')).toBeOnTheScreen();
    expect(app.database.photos).toEqual([]);
  });

  test('one can be deleted on the profile itself', async () => {
    await createAppWithPhoto().openFromProfile('Delete your photo of Prisma');

    expect(await findButton('0 photos')).toBeOnTheScreen();
  });
});
