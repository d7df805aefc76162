import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import type { ClubSummary } from '@/lib/api/schema';
import { useSavedRecommendationsStore } from '@/lib/stores/savedRecommendationsStore';
import { BERLIN, IBIZA } from '@dev/fake-api/database';
import { getTimestamp, insertClub } from '@dev/fake-api/factories';
import { stallRequest } from '@dev/testing/requests';
import { createTestApp, findButton, pressControl } from '@dev/testing/testApp';

const INVITATION = 'Follow or rate a club to get tailored picks';

/** A member who follows Kesselraum, and whose top pick is Prisma. */
function createMemberApp() {
  const app = createTestApp();
  const topPick = insertClub(app.database, {
    name: 'Prisma',
    genres: ['techno'],
    averageRating: 4.8,
  });
  const followedClub = insertClub(app.database, { name: 'Kesselraum', genres: ['techno'] });
  const user = app.signInAsMember({ followedClubIds: [followedClub.id] });
  const listRecommendedClubs = jest.spyOn(app.services.api.clubs, 'listRecommendedClubs');
  return { ...app, user, topPick, listRecommendedClubs };
}

function saveBackgroundList(club: ClubSummary) {
  const list = { items: [{ ...club, score: 1, matchingGenres: [] }], isPersonalised: true };
  useSavedRecommendationsStore.setState({
    saved: { position: { lat: club.lat, lng: club.lng }, recordedAt: Date.now(), list },
  });
}

test('each pick says why it was picked', async () => {
  const { database, launch } = createMemberApp();
  insertClub(database, { name: 'Goldfisch', genres: ['disco'], averageRating: 4.6 });

  await launch('recommended');

  expect(await findButton(/^Prisma, .*Because you like Techno/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Goldfisch, .*Top rated/ })).toBeOnTheScreen();
});

test('a guest sees the invitation and the top-rated clubs', async () => {
  const { database, launch } = createTestApp();
  insertClub(database, { name: 'Goldfisch', averageRating: 4.6 });

  await launch('recommended');

  expect(await screen.findByText(INVITATION)).toBeOnTheScreen();
  expect(screen.getByText('Goldfisch')).toBeOnTheScreen();
});

test('clubs without ratings are not called top rated', async () => {
  const { database, launch } = createTestApp();
  insertClub(database);
  insertClub(database);

  await launch('recommended');

  expect(await screen.findByRole('heading', { name: 'More nearby' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Top rated/ })).toBeNull();
});

describe('with a distant city on the map', () => {
  async function openAfterChoosingIbiza() {
    const app = createMemberApp();
    await app.launch();
    await pressControl('Ibiza', 'radio');
    await pressControl('Recommended', 'tab');
    await screen.findByText('Planning a night in Ibiza?');
    return app;
  }

  test('the picks are still near the device', async () => {
    const { listRecommendedClubs } = await openAfterChoosingIbiza();

    expect(listRecommendedClubs).toHaveBeenLastCalledWith(expect.objectContaining(BERLIN));
  });

  test('"See picks" recommends in that city', async () => {
    const { listRecommendedClubs } = await openAfterChoosingIbiza();

    await pressControl('See picks');

    expect(listRecommendedClubs).toHaveBeenLastCalledWith(expect.objectContaining(IBIZA));
  });
});

test('a first favourite ends the invitation', async () => {
  const { database, signInAsMember, launch } = createTestApp();
  insertClub(database, { genres: ['disco'] });
  signInAsMember();
  await launch('recommended');

  await pressControl('Add to favourites');

  expect(await screen.findByText('Because you like Disco')).toBeOnTheScreen();
  expect(screen.queryByText(INVITATION)).not.toBeOnTheScreen();
});

test('New to me leaves the followed club out', async () => {
  await createMemberApp().launch('recommended');
  await screen.findByText('Kesselraum');

  await pressControl('New to me', 'radio');

  expect(await screen.findByText('Prisma')).toBeOnTheScreen();
  expect(screen.queryByText('Kesselraum')).not.toBeOnTheScreen();
});

describe('a club that is favourited in New to me', () => {
  async function favouriteTopPick() {
    await createMemberApp().launch('recommended');
    await pressControl('New to me', 'radio');
    await pressControl('Add to favourites');
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  test('stays in view', async () => {
    await favouriteTopPick();

    expect(screen.getByText('Prisma')).toBeOnTheScreen();
  });

  test('is gone when the tab is opened again', async () => {
    await favouriteTopPick();

    await pressControl('Feed', 'tab');
    await pressControl('Recommended', 'tab');

    await waitFor(() => expect(screen.queryByText('Prisma')).not.toBeOnTheScreen());
  });
});

test('Open tonight keeps only the clubs that open', async () => {
  const { database, launch } = createMemberApp();
  const opening = { opensAt: getTimestamp(1), closesAt: getTimestamp(9), isOpenEnded: false };
  insertClub(database, { name: 'Goldfisch', openingIntervals: [opening] });
  await launch('recommended');
  await screen.findByText('Prisma');

  await pressControl('Open tonight', 'radio');

  expect(await screen.findByText('Goldfisch')).toBeOnTheScreen();
  expect(screen.queryByText('Prisma')).not.toBeOnTheScreen();
});

test('a filter without a match leads back to all picks', async () => {
  await createMemberApp().launch('recommended');
  await pressControl('Open tonight', 'radio');

  await pressControl('Show all picks');

  expect(await screen.findByText('Prisma')).toBeOnTheScreen();
});

test('without a location the screen names the fallback city', async () => {
  const { device, launch } = createMemberApp();
  device.locationPermission = 'blocked';

  await launch('recommended');

  expect(
    await screen.findByText('Picked for your taste, within 25 km of Berlin'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Without your location, these picks are for Berlin.')).toBeOnTheScreen();
});

test('Locate me replaces the city with the device', async () => {
  const { device, launch } = createMemberApp();
  device.locationPermission = 'undetermined';
  await launch('recommended');

  await pressControl('Locate me');

  expect(await screen.findByText('Picked for your taste, within 25 km of you')).toBeOnTheScreen();
});

test('after a move the picks stay, with new distances, while the next list loads', async () => {
  const { device, listRecommendedClubs, launch } = createMemberApp();
  await launch('recommended');
  await screen.findByText('Prisma');
  listRecommendedClubs.mockImplementation(stallRequest);

  act(() => device.setPosition({ ...BERLIN, lat: BERLIN.lat + 0.01, isApproximate: false }));

  expect(screen.getByRole('button', { name: /^Prisma, 1\.1 km/ })).toBeOnTheScreen();
});

test('Retry loads the picks after a failure', async () => {
  const { listRecommendedClubs, launch } = createMemberApp();
  listRecommendedClubs.mockRejectedValueOnce(new ApiError('internal', 'Try again.'));
  await launch('recommended');

  await pressControl('Retry');

  expect(await screen.findByText('Prisma')).toBeOnTheScreen();
});

describe("the background task's list", () => {
  test('shows before a fix or a response has arrived', async () => {
    const { database, device, user, listRecommendedClubs, launch } = createMemberApp();
    user.bgLocation = true;
    saveBackgroundList(insertClub(database, { name: 'Sol Negro', ...IBIZA }));
    device.position = null;
    listRecommendedClubs.mockImplementation(stallRequest);

    await launch('recommended');

    expect(await screen.findByText('Sol Negro')).toBeOnTheScreen();
  });

  test('shows offline', async () => {
    const { device, topPick, launch } = createMemberApp();
    saveBackgroundList(topPick);
    device.isConnected = false;

    await launch('recommended');

    expect(await screen.findByText('Prisma')).toBeOnTheScreen();
  });

  test('does not show in another city', async () => {
    const { database, device, launch } = createMemberApp();
    saveBackgroundList(insertClub(database, { name: 'Sol Negro', ...IBIZA }));
    device.isConnected = false;

    await launch('recommended');

    expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  });
});
