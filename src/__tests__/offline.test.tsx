import { screen } from '@testing-library/react-native';

import { createTimeoutError } from '@/lib/api/errors';
import { BERLIN } from '@dev/fake-api/database';
import { insertClub } from '@dev/fake-api/factories';
import {
  createTestApp,
  fillField,
  pressControl,
  readPersistedCache,
  waitForPersistedCache,
} from '@dev/testing/testApp';

const OFFLINE_NOTICE = 'Offline · showing what’s saved';

/** Runs the app online once, closes it and cuts the connection. */
async function createAppWithCache() {
  const app = createTestApp();
  app.signInAsMember();
  insertClub(app.database, { name: 'Ben’s Club', address: 'Torstraße 1' });
  await app.launch();
  await waitForPersistedCache('Torstraße 1');
  screen.unmount();
  app.device.isConnected = false;
  app.database.isReachable = false;
  return app;
}

test('the map opens on the cached clubs without a network or a fix', async () => {
  const app = await createAppWithCache();
  app.device.position = null;

  await app.launch();

  expect(screen.getByText('Ben’s Club')).toBeOnTheScreen();
});

test('the cached clubs are measured from where the device is now', async () => {
  const app = await createAppWithCache();
  app.device.position = { ...BERLIN, lat: BERLIN.lat + 0.027, isApproximate: false };

  await app.launch();

  expect(await screen.findByText(/^3\.0 km/)).toBeOnTheScreen();
});

test('Navigate works offline', async () => {
  const app = await createAppWithCache();
  await app.launch();

  await pressControl('Navigate to Ben’s Club');

  expect(app.services.links.openDirections).toHaveBeenCalledWith(BERLIN);
});

test('club search runs on the cache', async () => {
  await (await createAppWithCache()).launch('search');

  await fillField('Club or city', 'bens');

  expect(await screen.findByText('Ben’s Club')).toBeOnTheScreen();
});

test('the persisted cache holds no token', async () => {
  const app = await createAppWithCache();

  expect(await readPersistedCache()).not.toContain(app.device.token);
});

test('an unreachable API counts as offline', async () => {
  const app = createTestApp();
  app.database.isReachable = false;

  await app.launch();

  expect(await screen.findByText(OFFLINE_NOTICE)).toBeOnTheScreen();
});

test('the app recovers by itself when the API answers again', async () => {
  const app = createTestApp();
  insertClub(app.database, { name: 'Kesselraum' });
  app.database.isReachable = false;
  await app.launch();
  await screen.findByText(OFFLINE_NOTICE);

  app.database.isReachable = true;

  expect(await screen.findByText('Kesselraum')).toBeOnTheScreen();
});

test('a timeout counts as offline when the health check fails too', async () => {
  const app = createTestApp();
  await app.launch();
  jest.spyOn(app.services.api, 'checkHealth').mockRejectedValue(createTimeoutError());

  app.services.api.connection.emit('timeout');

  expect(await screen.findByText(OFFLINE_NOTICE)).toBeOnTheScreen();
});
