import { FakeDatabase } from '@dev/fake-api/database';
import { insertSession, insertUser } from '@dev/fake-api/factories';
import { createTestServices, TestDevice } from '@dev/testing/testServices';

import { queueRevocation, sendPendingRevocations } from '../revocation';

function createQueue() {
  const database = new FakeDatabase();
  const device = new TestDevice();
  const services = createTestServices(database, device);

  async function queueSession(): Promise<string> {
    const token = insertSession(database, insertUser(database));
    device.token = token;
    await queueRevocation(services.tokenStorage);
    return token;
  }

  return { database, device, services, queueSession };
}

test('every queued session is revoked', async () => {
  const { database, services, queueSession } = createQueue();
  await queueSession();
  await queueSession();

  await sendPendingRevocations(services);

  expect(database.userIdsByToken.size).toBe(0);
});

test('the current session continues', async () => {
  const { database, services, queueSession } = createQueue();
  await queueSession();
  const currentToken = insertSession(database, insertUser(database));
  services.api.connection.setToken(currentToken);

  await sendPendingRevocations(services);

  expect([...database.userIdsByToken.keys()]).toEqual([currentToken]);
});

test('a session stays queued when the request fails', async () => {
  const { database, device, services, queueSession } = createQueue();
  const token = await queueSession();
  database.isReachable = false;

  await sendPendingRevocations(services);

  expect(device.pendingRevocations).toMatchObject([{ token }]);
});

test('a session that has expired leaves the queue', async () => {
  const { database, device, services, queueSession } = createQueue();
  await queueSession();
  database.userIdsByToken.clear();

  await sendPendingRevocations(services);

  expect(device.pendingRevocations).toEqual([]);
});

test('a session that is queued during a request stays queued', async () => {
  const { device, services, queueSession } = createQueue();
  await queueSession();
  jest.spyOn(services.api.auth, 'signOut').mockImplementation(async () => {
    await queueSession();
  });

  await sendPendingRevocations(services);

  expect(device.pendingRevocations).toMatchObject([{ token: device.token }]);
});
