import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ApiError } from '@/lib/api/errors';
import { BERLIN, IBIZA } from '@dev/fake-api/database';
import { insertClub, insertEvent } from '@dev/fake-api/factories';
import {
  createTestApp,
  findButton,
  findHeading,
  pressControl,
  waitForPersistedCache,
} from '@dev/testing/testApp';

const FRIDAY_PARTY = {
  title: 'Pressure Drop',
  startsAt: '2027-01-08T23:00:00+01:00',
  endsAt: '2027-01-09T06:00:00+01:00',
};

beforeEach(() => jest.setSystemTime(new Date('2027-01-09T01:30+01:00')));

function createFollowerApp() {
  const app = createTestApp();
  const club = insertClub(app.database, { name: 'Kesselraum' });
  app.signInAsMember({ followedClubIds: [club.id] });
  return { ...app, club, clubId: club.id };
}

test('a party from 23:00 to 06:00 is on now at 01:30, in the night of Friday', async () => {
  const { database, clubId, launch } = createFollowerApp();
  insertEvent(database, { clubId, ...FRIDAY_PARTY });

  await launch('feed');

  expect(await findButton(/^Pressure Drop, On now, Kesselraum.* 23:00 – 06:00$/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tonight' })).toBeOnTheScreen();
  expect(screen.getByText('Fri 8 Jan')).toBeOnTheScreen();
});

test.each([
  ['Berlin', 'Kesselraum', BERLIN],
  ['Ibiza', 'Kesselraum, Berlin', IBIZA],
])('a phone in %s names the club "%s"', async (_city, expected, position) => {
  const { database, device, clubId, launch } = createFollowerApp();
  insertEvent(database, { clubId });
  device.position = { ...position, isApproximate: false };

  await launch('feed');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a party is gone at its end, without a request', async () => {
  const { database, services, clubId, launch } = createFollowerApp();
  insertEvent(database, { clubId, ...FRIDAY_PARTY });
  await launch('feed');
  await screen.findByText('Pressure Drop');
  const listFeed = jest.spyOn(services.api.events, 'listFeed');

  jest.setSystemTime(new Date(FRIDAY_PARTY.endsAt));

  expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
  expect(listFeed).not.toHaveBeenCalled();
});

test('a promotion counts down its last hour', async () => {
  const { database, clubId, launch } = createFollowerApp();
  insertEvent(database, {
    clubId,
    ...FRIDAY_PARTY,
    kind: 'promotion',
    endsAt: '2027-01-09T01:49:00+01:00',
  });

  await launch('feed');

  expect(await screen.findByText(/ends in 19 min$/)).toBeOnTheScreen();
});

test('Promotions leaves the parties out', async () => {
  const { database, clubId, launch } = createFollowerApp();
  insertEvent(database, { clubId, title: 'Gold Rush' });
  insertEvent(database, { clubId, title: 'Free entry', kind: 'promotion' });
  await launch('feed');
  await screen.findByText('Gold Rush');

  await pressControl('Promotions', 'radio');

  expect(await screen.findByText('Free entry')).toBeOnTheScreen();
  expect(screen.queryByText('Gold Rush')).not.toBeOnTheScreen();
});

test('a live update adds a newly posted party', async () => {
  const { database, clubId, launch } = createFollowerApp();
  await launch('feed');
  await screen.findByText('From the club you follow');

  insertEvent(database, { clubId, title: 'Gold Rush' });
  act(() => database.publish({ topic: 'events', clubId }));

  expect(await screen.findByText('Gold Rush')).toBeOnTheScreen();
});

test('pulling down refreshes the feed', async () => {
  const { database, clubId, launch } = createFollowerApp();
  await launch('feed');
  await screen.findByText('Nothing planned yet');
  insertEvent(database, { clubId, title: 'Gold Rush' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Gold Rush')).toBeOnTheScreen();
});

test('the next page loads at the end of the list', async () => {
  const { database, services, club, clubId, launch } = createFollowerApp();
  const firstEvent = { ...insertEvent(database, { clubId }), club };
  const secondEvent = { ...insertEvent(database, { clubId, title: 'Gold Rush' }), club };
  jest
    .spyOn(services.api.events, 'listFeed')
    .mockImplementation(async ({ cursor }) =>
      cursor === 'second'
        ? { items: [secondEvent] }
        : { items: [firstEvent], nextCursor: 'second' },
    );

  await launch('feed');

  expect(await screen.findByText('Gold Rush')).toBeOnTheScreen();
});

test('Retry loads the feed after a failure', async () => {
  const { database, services, clubId, launch } = createFollowerApp();
  insertEvent(database, { clubId, title: 'Gold Rush' });
  jest
    .spyOn(services.api.events, 'listFeed')
    .mockRejectedValueOnce(new ApiError('internal', 'Try again.'));
  await launch('feed');

  await pressControl('Retry');

  expect(await screen.findByText('Gold Rush')).toBeOnTheScreen();
});

test('the feed is readable offline after a restart', async () => {
  const { database, device, clubId, launch } = createFollowerApp();
  insertEvent(database, { clubId, title: 'Gold Rush' });
  await launch('feed');
  await waitForPersistedCache('Gold Rush');
  screen.unmount();
  device.isConnected = false;
  database.isReachable = false;

  await launch('feed');

  expect(await screen.findByText('Gold Rush')).toBeOnTheScreen();
});

describe('the sheet of an event', () => {
  async function openEventSheet() {
    const app = createFollowerApp();
    insertEvent(app.database, {
      clubId: app.clubId,
      title: 'Gold Rush',
      description: 'No phones.',
    });
    await app.launch('feed');
    await pressControl(/^Gold Rush, /);
    return app;
  }

  test('shows the description', async () => {
    await openEventSheet();

    expect(await screen.findByText('No phones.')).toBeOnTheScreen();
  });

  test('Navigate opens directions to the club', async () => {
    const { services, club } = await openEventSheet();

    await pressControl('Navigate');

    expect(services.links.openDirections).toHaveBeenCalledWith({ lat: club.lat, lng: club.lng });
  });

  test('View club replaces it with Club detail', async () => {
    await openEventSheet();

    await pressControl('View club');

    expect(await findButton('Following')).toBeOnTheScreen();
    expect(screen.queryByText('No phones.', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the empty feed', () => {
  test('following a suggested club shows its party', async () => {
    const { database, signInAsMember, launch } = createTestApp();
    const club = insertClub(database, { name: 'Goldfisch' });
    insertEvent(database, { clubId: club.id, title: 'Gold Rush' });
    signInAsMember();
    await launch('feed');
    await screen.findByText('Follow your first club');

    await pressControl('Follow Goldfisch');

    expect(await screen.findByText('Gold Rush')).toBeOnTheScreen();
  });

  test('a followed club is not suggested', async () => {
    const { database, launch } = createFollowerApp();
    insertClub(database, { name: 'Goldfisch' });

    await launch('feed');

    expect(await findButton('Follow Goldfisch')).toBeOnTheScreen();
    expect(screen.queryByText('Kesselraum')).not.toBeOnTheScreen();
  });

  test('a guest sees the sign-in prompt and the suggestions', async () => {
    const { database, launch } = createTestApp();
    insertClub(database, { name: 'Goldfisch' });

    await launch('feed');

    expect(await findButton('Follow Goldfisch')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('without a location the suggestions name their city', async () => {
    const { database, device, launch } = createTestApp();
    insertClub(database);
    device.locationPermission = 'blocked';

    await launch('feed');

    expect(await findHeading('Clubs in Berlin')).toBeOnTheScreen();
  });
});
