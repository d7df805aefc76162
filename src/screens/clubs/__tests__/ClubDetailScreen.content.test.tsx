import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fake-api';
import { IBIZA } from '@dev/fake-api/database';
import {
  getTimestamp,
  insertEvent,
  insertPhoto,
  insertSession,
  insertUser,
} from '@dev/fake-api/factories';
import { findButton, pressControl } from '@dev/testing/testApp';

import { createClubTestApp, findGroup } from './clubTestApp';

describe('the facts', () => {
  test('name the distance from the device, the price level and the dress code', async () => {
    await createClubTestApp({ lat: 52.53, priceLevel: 2, dressCode: 'casual' }).launchOnClub();

    expect(await screen.findByText('€€')).toBeOnTheScreen();
    expect(screen.getByText('Casual')).toBeOnTheScreen();
    expect(screen.getByText('1.1 km')).toBeOnTheScreen();
  });

  test('name the city of a distant club', async () => {
    await createClubTestApp({ ...IBIZA, city: 'Ibiza', address: 'Passeig 1' }).launchOnClub();

    expect(await screen.findByText('Ibiza')).toBeOnTheScreen();
  });

  test('leave the distance out without a device position', async () => {
    const app = createClubTestApp({ priceLevel: 2 });
    app.device.locationPermission = 'denied';

    await app.launchOnClub();

    expect(screen.getByText('€€')).toBeOnTheScreen();
    expect(screen.queryByText(/\d k?m$/)).toBeNull();
  });

  test('say that a party is on outside the known hours', async () => {
    const { database, club, launchOnClub } = createClubTestApp({ openingIntervals: [] });
    insertEvent(database, { clubId: club.id, startsAt: getTimestamp(-1), endsAt: getTimestamp(3) });

    await launchOnClub();

    expect(screen.getByText('Party on now')).toBeOnTheScreen();
  });

  test('attribute genres that come from ratings to members', async () => {
    await createClubTestApp({ genres: ['techno'], areGenresFromMembers: true }).launchOnClub();

    expect(screen.getByText('according to members')).toBeOnTheScreen();
  });

  test('attribute a dress code that comes from ratings to members', async () => {
    await createClubTestApp({ dressCode: 'elegant', isDressCodeFromMembers: true }).launchOnClub();

    expect(screen.getByText(/Elegant, according to members/)).toBeOnTheScreen();
  });
});

describe('the carousel', () => {
  test('counts the shown photo among all of the club’s', async () => {
    const { database, club, launchOnClub } = createClubTestApp();
    const author = insertUser(database);
    for (let index = 0; index < 12; index += 1) {
      insertPhoto(database, { clubId: club.id, author });
    }
    await launchOnClub();

    fireEvent(await findButton(/^Photo 1 of 12/), 'progressChange', 1);

    expect(screen.getByText('2 / 12', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens a photo in the viewer', async () => {
    const { database, club, launchOnClub } = createClubTestApp();
    insertPhoto(database, { clubId: club.id, author: insertUser(database), caption: 'Main floor' });
    await launchOnClub();

    await pressControl(/^Photo 1 of 1/);

    expect(await screen.findByText('Main floor')).toBeOnTheScreen();
  });
});

describe('the counts', () => {
  test('show ratings, favourites and followers', async () => {
    const counts = { averageRating: 4.8, ratingCount: 126, favCount: 312, followerCount: 1204 };

    await createClubTestApp(counts).launchOnClub();

    expect(await findButton('Rated 4.8, 126 ratings')).toBeOnTheScreen();
    expect(await findGroup('312 favourites')).toBeOnTheScreen();
    expect(await findGroup('1,204 followers')).toBeOnTheScreen();
  });

  test('change live when another member favourites the club', async () => {
    const { database, club, launchOnClub } = createClubTestApp();
    const otherApi = createFakeApi(database);
    otherApi.connection.setToken(insertSession(database, insertUser(database)));
    await launchOnClub();

    await act(() => otherApi.favourites.addClub(club.id));

    expect(await findGroup('1 favourite')).toBeOnTheScreen();
  });
});

describe('the location', () => {
  test('Navigate opens directions to the club', async () => {
    const app = createClubTestApp({ lat: 52.5084, lng: 13.4245 });
    await app.launchOnClub();

    await pressControl('Navigate');

    expect(app.services.links.openDirections).toHaveBeenCalledWith({ lat: 52.5084, lng: 13.4245 });
  });

  test('the address opens directions too', async () => {
    const app = createClubTestApp({ address: 'Köpenicker Straße 131' });
    await app.launchOnClub();

    await pressControl('Köpenicker Straße 131, Berlin');

    expect(app.services.links.openDirections).toHaveBeenCalledTimes(1);
  });

  test('the website opens in the browser', async () => {
    const app = createClubTestApp({ website: 'https://kesselraum.example/' });
    await app.launchOnClub();

    await pressControl('Website, kesselraum.example');

    expect(app.services.links.openUrl).toHaveBeenCalledWith('https://kesselraum.example/');
  });

  test('a map shows the surroundings', async () => {
    await createClubTestApp().launchOnClub();

    expect(screen.getByLabelText('Map around Kesselraum')).toBeOnTheScreen();
  });

  test('a build without a map mounts none', async () => {
    const app = createClubTestApp();
    app.services.map.isAvailable = false;

    await app.launchOnClub();

    expect(screen.queryByLabelText('Map around Kesselraum')).not.toBeOnTheScreen();
  });
});

describe('the opening hours', () => {
  test('mark the current night', async () => {
    const opensAt = getTimestamp(-1);

    await createClubTestApp({
      hours: [{ weekday: new Date(opensAt).getUTCDay(), open: '23:00', close: '06:00' }],
      openingIntervals: [{ opensAt, closesAt: getTimestamp(6) }],
    }).launchOnClub();

    expect(await findGroup(/23:00 – 06:00, tonight/)).toBeOnTheScreen();
  });

  test('show an imported note as written', async () => {
    await createClubTestApp({ hoursNote: 'May-Oct Fr,Sa 22:00+' }).launchOnClub();

    expect(screen.getByText('May-Oct Fr,Sa 22:00+')).toBeOnTheScreen();
  });

  test('never read as closed when they are unknown', async () => {
    await createClubTestApp({ hours: [] }).launchOnClub();

    expect(screen.getByText('Check with the club before you set off.')).toBeOnTheScreen();
    expect(screen.queryByText('Closed')).not.toBeOnTheScreen();
  });
});

describe('the events', () => {
  function createAppWithPromotion() {
    const app = createClubTestApp();
    insertEvent(app.database, {
      clubId: app.club.id,
      kind: 'promotion',
      title: 'Free entry',
      startsAt: getTimestamp(-1),
    });
    return app;
  }

  test('include an active promotion', async () => {
    await createAppWithPromotion().launchOnClub();

    expect(screen.getByText('Free entry')).toBeOnTheScreen();
  });

  async function followFromPromotion() {
    const { club, signInAsMember, launchOnClub } = createAppWithPromotion();
    const member = signInAsMember();
    await launchOnClub();
    await pressControl(/^Free entry/);
    const sheet = within(screen.getByLabelText('Free entry'));
    await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Follow' })));
    await screen.findByText('+2 points');
    return { member, club, sheet };
  }

  test('offer to follow the club from a promotion', async () => {
    const { member, club } = await followFromPromotion();

    expect(member.followedClubIds).toEqual([club.id]);
  });

  test('keep a promotion’s button, as Following', async () => {
    const { sheet } = await followFromPromotion();

    expect(await sheet.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
  });

  test('leave out a party that has ended since the club was loaded', async () => {
    const { database, services, club, launchOnClub } = createClubTestApp();
    const times = { startsAt: getTimestamp(-9), endsAt: getTimestamp(-1) };
    const events = [insertEvent(database, { clubId: club.id, title: 'Last Night', ...times })];
    jest.spyOn(services.api.clubs, 'getClub').mockResolvedValue({ ...club, events });

    await launchOnClub();

    expect(screen.queryByText('Last Night')).not.toBeOnTheScreen();
  });

  test('a party opens its details', async () => {
    const { database, club, launchOnClub } = createClubTestApp();
    insertEvent(database, { clubId: club.id, title: 'Pressure Drop', description: 'Two floors.' });
    await launchOnClub();

    await pressControl(/^Pressure Drop/);

    expect(await screen.findByText('Two floors.')).toBeOnTheScreen();
  });

  test('See all opens the parties beyond the first three', async () => {
    const { database, club, launchOnClub } = createClubTestApp();
    [1, 2, 3, 4].forEach((number) =>
      insertEvent(database, {
        clubId: club.id,
        title: `Party ${number}`,
        startsAt: getTimestamp(number),
      }),
    );
    await launchOnClub();
    expect(screen.queryByText('Party 4')).not.toBeOnTheScreen();

    await pressControl('Upcoming parties: See all');

    expect(await screen.findByText('Party 4')).toBeOnTheScreen();
  });
});
