import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { BERLIN, IBIZA } from '@dev/fake-api/database';
import { insertClub } from '@dev/fake-api/factories';
import { createTestApp, findButton, pressControl } from '@dev/testing/testApp';

const LONDON = { lat: 51.507, lng: -0.128, isApproximate: false };

function createAppWithClubs() {
  const app = createTestApp();
  const farClub = insertClub(app.database, { name: 'Far Club', lat: BERLIN.lat + 0.027 });
  const nearClub = insertClub(app.database, { name: 'Near Club', lat: BERLIN.lat + 0.004 });
  insertClub(app.database, { name: 'Island Club', ...IBIZA });
  return { ...app, farClub, nearClub };
}

describe('the list', () => {
  test('ascends by distance', async () => {
    await createAppWithClubs().launch();

    const distances = await screen.findAllByText(/^[\d.]+ k?m$/);

    expect(distances.map((text) => text.props.children)).toEqual(['440 m', '3.0 km']);
  });

  test('names each club’s city when they differ', async () => {
    const app = createAppWithClubs();
    app.farClub.city = 'Potsdam';
    await app.launch();

    expect(await screen.findByText('3.0 km · Potsdam')).toBeOnTheScreen();
  });

  test('uses miles when the settings say so', async () => {
    useSettingsStore.setState({ distanceUnit: 'mi' });
    await createAppWithClubs().launch();

    expect(await screen.findByText('1.9 mi')).toBeOnTheScreen();
  });

  test('shows a walking time only for a close club', async () => {
    await createAppWithClubs().launch();

    expect(await findButton(/min walk/)).toHaveAccessibleName(/^Near Club.*7 min walk/);
  });

  test('marks distances as approximate for a coarse location', async () => {
    const app = createAppWithClubs();
    app.device.position = { ...BERLIN, isApproximate: true };
    await app.launch();

    expect(await screen.findByText('~440 m')).toBeOnTheScreen();
  });

  test('opens directions from a row', async () => {
    const app = createAppWithClubs();
    await app.launch();

    await pressControl('Navigate to Near Club');

    expect(app.services.links.openDirections).toHaveBeenCalledWith({
      lat: app.nearClub.lat,
      lng: app.nearClub.lng,
    });
  });

  test('says so when it measures from the centre of a distant city', async () => {
    await createAppWithClubs().launch();

    await pressControl('Ibiza', 'radio');

    expect(await screen.findByText('1 club · from the city centre')).toBeOnTheScreen();
  });

  test('offers to add the first club of an empty area', async () => {
    await createTestApp().launch();

    expect(await findButton('Add the first club')).toBeOnTheScreen();
  });

  test('mentions the member’s pending club in an empty area', async () => {
    const app = createTestApp();
    insertClub(app.database, { status: 'pending', createdBy: app.signInAsMember().id });

    await app.launch();

    expect(await screen.findByText('Your club is awaiting review')).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const app = createAppWithClubs();
    const request = jest
      .spyOn(app.services.api.clubs, 'listNearbyClubs')
      .mockRejectedValue(new ApiError('internal', 'Broken.'));
    await app.launch();
    await screen.findByText('Broken.');
    request.mockRestore();

    await pressControl('Retry');

    expect(await screen.findByText('Near Club')).toBeOnTheScreen();
  });

  test('replaces the map in a build without a map key', async () => {
    const app = createAppWithClubs();
    app.services.map.isAvailable = false;
    await app.launch();

    await screen.findByText('Near Club');

    expect(screen.queryByLabelText('Map of clubs')).toBeNull();
  });
});

describe('location', () => {
  test('is explained before the system asks', async () => {
    const app = createAppWithClubs();
    app.device.locationPermission = 'undetermined';
    await app.launch();

    await screen.findByText(/Share your location/);
    await screen.findByText('Near Club');

    expect(app.services.location.requestPermission).not.toHaveBeenCalled();
  });

  test('moves the map to the device once it is granted', async () => {
    const app = createAppWithClubs();
    app.device.locationPermission = 'undetermined';
    app.device.position = { ...IBIZA, isApproximate: false };
    await app.launch();

    await pressControl('Continue');

    expect(await screen.findByText('Island Club')).toBeOnTheScreen();
  });

  test('when denied, shows the banner on every launch without prompting', async () => {
    const app = createAppWithClubs();
    app.device.locationPermission = 'denied';

    for (let launchCount = 0; launchCount < 3; launchCount += 1) {
      await app.launch();
      await findButton('Open settings');
      screen.unmount();
    }

    expect(app.services.location.requestPermission).not.toHaveBeenCalled();
  });

  test('when denied, falls back to the last searched city', async () => {
    const app = createAppWithClubs();
    await app.launch();
    await pressControl('Ibiza', 'radio');
    await pressControl('Show my location');
    screen.unmount();
    app.device.locationPermission = 'blocked';

    await app.launch();

    expect(await screen.findByText('Island Club')).toBeOnTheScreen();
  });

  test('does not move the map away from a chosen city', async () => {
    const app = createAppWithClubs();
    app.device.position = null;
    await app.launch();
    await pressControl('Ibiza', 'radio');
    await screen.findByText('Island Club');

    await act(async () => app.device.setPosition(LONDON));

    expect(screen.getByRole('heading', { name: 'Clubs in Ibiza' })).toBeOnTheScreen();
  });

  test('without a fix, the locate button says so', async () => {
    const app = createAppWithClubs();
    app.device.position = null;
    await app.launch();

    await pressControl('Show my location');

    expect(await screen.findByText(/We can’t find you/)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('the Favourites chip leaves only favourite clubs', async () => {
    const app = createAppWithClubs();
    app.signInAsMember({ favouriteClubIds: [app.farClub.id] });
    await app.launch();

    await pressControl('Favourites', 'checkbox');

    await screen.findByText('1 club');
    expect(screen.getByText('Far Club')).toBeOnTheScreen();
  });

  test('a guest has no Favourites chip', async () => {
    await createAppWithClubs().launch();

    await screen.findByRole('checkbox', { name: 'Open now' });

    expect(screen.queryByRole('checkbox', { name: 'Favourites' })).toBeNull();
  });

  test('an area without clubs has no chips', async () => {
    await createTestApp().launch();

    await findButton('Add the first club');

    expect(screen.queryByRole('checkbox', { name: 'Open now' })).toBeNull();
  });

  test('the chip of an applied genre removes it', async () => {
    await createAppWithClubs().launch();
    await pressControl('Filters');
    await pressControl('Techno', 'checkbox');
    await pressControl(/^Apply/);
    await screen.findByText('No clubs match');

    await pressControl('Remove filter: Techno');

    expect(await screen.findByText('Near Club')).toBeOnTheScreen();
  });

  test('Reset brings the clubs back after no match', async () => {
    await createAppWithClubs().launch();
    await pressControl('Has promotion', 'checkbox');

    await pressControl('Reset filters');

    expect(await screen.findByText('Near Club')).toBeOnTheScreen();
  });

  test('the sheet counts the results of its draft', async () => {
    const app = createAppWithClubs();
    app.farClub.genres = ['techno'];
    await app.launch();
    await pressControl('Filters');

    await pressControl('Techno', 'checkbox');

    expect(await findButton('Apply · 1 club')).toBeOnTheScreen();
  });

  test('the button counts the active filters', async () => {
    await createAppWithClubs().launch();

    await pressControl('Open now', 'checkbox');
    await pressControl('Has promotion', 'checkbox');

    expect(await findButton('Filters, 2 active')).toBeOnTheScreen();
  });
});
