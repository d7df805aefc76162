import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MapRegion } from '@/lib/services/mapTypes';
import { useMapStore } from '@/lib/stores/mapStore';
import { BERLIN } from '@dev/fake-api/database';
import { insertClub, insertRating, insertUser } from '@dev/fake-api/factories';
import { stallRequest } from '@dev/testing/requests';
import { createTestApp, findButton, findHeading, pressControl } from '@dev/testing/testApp';

async function launchWithClub(app = createTestApp()) {
  insertClub(app.database, { name: 'Kesselraum' });
  await app.launch();
  await findButton(/^Pin: Kesselraum/);
  await screen.findByText('Kesselraum');
  return app;
}

async function moveMap(getChanges: (camera: MapRegion) => Partial<MapRegion>) {
  const camera = useMapStore.getState().camera!;
  await act(async () =>
    fireEvent(screen.getByLabelText('Map of clubs'), 'regionSettle', {
      ...camera,
      ...getChanges(camera),
    }),
  );
}

test('a pin opens Club detail', async () => {
  await launchWithClub();

  await pressControl(/^Pin: Kesselraum/);

  expect(await findButton('Navigate')).toBeOnTheScreen();
});

test('a filter whose pins are all out of view moves the map to them', async () => {
  const app = createTestApp();
  Array.from({ length: 6 }, () => insertClub(app.database));
  insertClub(app.database, { name: 'Sisyphos', lat: BERLIN.lat + 0.3, hasPromotion: true });
  await app.launch();
  await findButton('Group of 6 clubs');

  await pressControl('Has promotion', 'checkbox');

  expect(await findButton(/^Pin: Sisyphos/)).toBeOnTheScreen();
});

test('a filter that leaves a pin in view keeps the camera', async () => {
  const app = createTestApp();
  insertClub(app.database, { lat: BERLIN.lat + 0.02, hasPromotion: true });
  await launchWithClub(app);
  const { camera } = useMapStore.getState();

  await pressControl('Has promotion', 'checkbox');

  await screen.findByText('1 club');
  expect(useMapStore.getState().camera).toBe(camera);
});

test.each([
  ['pin', 'Pin: Kesselraum, Rated 5.0'],
  ['row', /^Kesselraum, .*Rated 5\.0/],
])('a %s shows the average that Club detail received live', async (_name, expectedLabel) => {
  const { database, launch } = createTestApp();
  const clubId = insertClub(database, { name: 'Kesselraum' }).id;
  await launch();
  await pressControl(/^Pin: Kesselraum/);
  await findHeading('Opening hours');

  insertRating(database, { clubId, author: insertUser(database), stars: 5 });
  await act(async () => database.publish({ topic: 'ratings', clubId }));
  await pressControl('Back');

  expect(await findButton(expectedLabel)).toBeOnTheScreen();
});

test('a pin marks a favourite and a promotion', async () => {
  const app = createTestApp();
  const club = insertClub(app.database, { hasPromotion: true });
  app.signInAsMember({ favouriteClubIds: [club.id] });
  await app.launch();

  expect(await findButton(/^Pin.*One of your favourites, Has a promotion/)).toBeOnTheScreen();
});

test('a cluster at one coordinate lists its clubs', async () => {
  const app = createTestApp();
  insertClub(app.database, { name: 'Upstairs' });
  insertClub(app.database, { name: 'Downstairs' });
  await app.launch();

  await pressControl('Group of 2 clubs');

  expect(await findHeading('2 clubs at this address')).toBeOnTheScreen();
});

test('a cluster of neighbours zooms in until they separate', async () => {
  const app = createTestApp();
  insertClub(app.database);
  insertClub(app.database, { lng: BERLIN.lng + 0.001 });
  await app.launch();

  await pressControl('Group of 2 clubs');

  expect(await screen.findAllByRole('button', { name: /^Pin/ })).toHaveLength(2);
});

test.each([
  ['a small move', (camera: MapRegion) => ({ lng: camera.lng + 0.003 })],
  [
    'zooming out',
    (camera: MapRegion) => ({ latDelta: camera.latDelta * 8, lngDelta: camera.lngDelta * 8 }),
  ],
])('%s needs no request', async (_name, getChanges) => {
  const { clubs } = (await launchWithClub()).services.api;
  const requests = [jest.spyOn(clubs, 'listNearbyClubs'), jest.spyOn(clubs, 'listClubPins')];

  await moveMap(getChanges);

  requests.forEach((request) => expect(request).not.toHaveBeenCalled());
});

test('an unchanged pin does not render again when the map moves', async () => {
  const app = createTestApp();
  const renderMarker = jest.fn(app.services.map.Marker as () => null);
  app.services.map.Marker = renderMarker;
  await launchWithClub(app);
  renderMarker.mockClear();

  await moveMap((camera) => ({ lng: camera.lng + 0.003 }));

  expect(renderMarker).not.toHaveBeenCalled();
});

test('a long move loads the pins of the new area', async () => {
  const app = createTestApp();
  insertClub(app.database, { name: 'Eastern Club', lng: BERLIN.lng + 2 });
  await launchWithClub(app);

  await moveMap((camera) => ({ lng: camera.lng + 2 }));

  expect(await findButton(/^Pin: Eastern Club/)).toBeOnTheScreen();
});

test('the list stays while the next area loads', async () => {
  const app = await launchWithClub();
  jest.spyOn(app.services.api.clubs, 'listNearbyClubs').mockImplementation(stallRequest);

  await moveMap((camera) => ({ lng: camera.lng + 0.05 }));

  await findHeading('Clubs in this area');
  expect(screen.getByText('Kesselraum')).toBeOnTheScreen();
});

test('zoomed far out, the map shows hotspots with their club counts', async () => {
  const app = createTestApp();
  app.database.hotspots[0]!.clubCount = 24;
  await launchWithClub(app);

  await moveMap(() => ({ latDelta: 40, lngDelta: 40 }));

  expect(await findButton('Hotspot: Berlin, 24 clubs')).toBeOnTheScreen();
});

test('a narrowed radius is drawn', async () => {
  await launchWithClub();
  await pressControl('Filters');
  fireEvent(screen.getByLabelText('Radius'), 'change', { nativeEvent: { value: 5 } });

  await pressControl(/^Apply/);

  expect(await screen.findByTestId('map-circle')).toHaveProp('radiusKm', 5);
});
