import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { insertPhoto, insertRating, insertUser } from '@dev/fake-api/factories';
import { stallRequest } from '@dev/testing/requests';
import { createTestApp, findButton, findHeading, pressControl } from '@dev/testing/testApp';

import { createClubTestApp, findGroup } from './clubTestApp';

const RATED = { averageRating: 4.8, ratingCount: 126 };
const MAP_CONTROLS = { list: /^Kesselraum/, pin: /^Pin: Kesselraum/ };

/** Leaves the club on the map only as a row of the list, or only as a pin. */
async function launchOnMap(source: 'list' | 'pin') {
  const app = createClubTestApp(RATED);
  const omittedRequest = source === 'list' ? 'listClubPins' : 'listNearbyClubs';
  jest.spyOn(app.services.api.clubs, omittedRequest).mockResolvedValue({ items: [] });
  await app.launch();
  await findButton(MAP_CONTROLS[source]);
  return app;
}

describe('before the club has loaded', () => {
  test('a list supplies the name, the rating and Navigate', async () => {
    const { services } = await launchOnMap('list');
    jest.spyOn(services.api.clubs, 'getClub').mockImplementation(stallRequest);

    await pressControl(MAP_CONTROLS.list);

    expect(await findHeading('Kesselraum')).toBeOnTheScreen();
    expect(await findGroup('Rated 4.8, 126 ratings')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  });

  test('a pin supplies the name, the rating and Navigate', async () => {
    const { services } = await launchOnMap('pin');
    jest.spyOn(services.api.clubs, 'getClub').mockImplementation(stallRequest);

    await pressControl(MAP_CONTROLS.pin);

    expect(await findHeading('Kesselraum')).toBeOnTheScreen();
    expect(screen.getByText('Rated 4.8')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  });

  test.each(['list', 'pin'] as const)(
    'offline, Navigate works from a %s with no request',
    async (source) => {
      const { services, setConnected } = await launchOnMap(source);
      const getClub = jest.spyOn(services.api.clubs, 'getClub');
      await setConnected(false);

      await pressControl(MAP_CONTROLS[source]);
      await pressControl('Navigate');

      expect(services.links.openDirections).toHaveBeenCalledTimes(1);
      expect(getClub).not.toHaveBeenCalled();
    },
  );

  test('a link shows a skeleton', async () => {
    const { services, club, launch } = createClubTestApp({ lat: 0, lng: 0 });
    jest.spyOn(services.api.clubs, 'getClub').mockImplementation(stallRequest);

    await launch(`clubs/${club.id}`);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});

test('Retry loads the club after a failure', async () => {
  const { services, club, launch } = createClubTestApp();
  jest.spyOn(services.api.clubs, 'getClub').mockRejectedValueOnce(new ApiError('internal', 'Oops'));
  await launch(`clubs/${club.id}`);

  await pressControl('Retry');

  expect(await findHeading('Opening hours')).toBeOnTheScreen();
});

test('an unknown club offers the way to the map', async () => {
  const { database, launch } = createTestApp();
  await launch(`clubs/${database.createId()}`);
  await findHeading('We can’t find this club');

  await pressControl('Explore the map');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

describe('the invitation', () => {
  test('asks for the first photo and rating of a sparse club', async () => {
    await createClubTestApp().launchOnClub();

    expect(screen.getByRole('button', { name: 'Add the first photo' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Give the first rating' })).toBeOnTheScreen();
  });

  test('opens Rate', async () => {
    const app = createClubTestApp();
    app.signInAsMember();
    await app.launchOnClub();

    await pressControl('Give the first rating');

    expect(await screen.findByRole('adjustable', { name: 'Your rating' })).toBeOnTheScreen();
  });

  test('is gone once the club has a photo and a rating', async () => {
    const { database, club, launchOnClub } = createClubTestApp();
    const contribution = { clubId: club.id, author: insertUser(database) };
    insertPhoto(database, contribution);
    insertRating(database, contribution);

    await launchOnClub();

    expect(screen.queryByRole('button', { name: /the first/ })).not.toBeOnTheScreen();
  });
});

describe('a club that is not approved', () => {
  test.each([
    ['pending', 'Awaiting review'],
    ['rejected', 'Not approved'],
    ['closed', 'Permanently closed'],
  ] as const)('shows the status %s instead of the member actions', async (status, label) => {
    const app = createClubTestApp({ status });
    app.club.createdBy = app.signInAsMember().id;

    await app.launchOnClub();

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /rat(e|ing)|follow|photo|favourite/i })).toBeNull();
  });

  test('shows its creator the reason for a rejection', async () => {
    const app = createClubTestApp({ status: 'rejected', rejectionReason: 'This is a shop.' });
    app.club.createdBy = app.signInAsMember().id;

    await app.launchOnClub();

    expect(screen.getByText('This is a shop.')).toBeOnTheScreen();
  });

  test('can leave the favourites after it has closed', async () => {
    const app = createClubTestApp({ status: 'closed', favCount: 1 });
    app.signInAsMember({ favouriteClubIds: [app.club.id] });
    await app.launchOnClub();

    await pressControl(/favourite/i);

    expect(await findGroup('0 favourites')).toBeOnTheScreen();
  });

  test('can be unfollowed after it has closed', async () => {
    const app = createClubTestApp({ status: 'closed', followerCount: 1 });
    app.signInAsMember({ followedClubIds: [app.club.id] });
    await app.launchOnClub();

    await pressControl('More options');
    await pressControl('Unfollow');

    expect(await findGroup('0 followers')).toBeOnTheScreen();
  });
});
