import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createApi } from '..';

const photoFields = { clubId: 'club-1', caption: '', file: new Blob() };

/** Without `response`, requests stay unanswered until they are aborted. */
function createTestApi(response?: { status: number; data: unknown }) {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = (config) =>
    new Promise((_resolve, reject) => {
      requests.push(config);
      config.signal?.addEventListener?.('abort', reject);
      if (response) {
        reject(
          new AxiosError('Request failed', undefined, config, undefined, response as AxiosResponse),
        );
      }
    });
  const api = createApi('https://api.example.com');
  api.connection.setToken('secret');
  return { api, requests };
}

// An unanswered request would otherwise time out during a later test.
afterEach(() => jest.clearAllTimers());

test('a refusal carries the message of the server', async () => {
  const { api } = createTestApi({
    status: 403,
    data: { code: 'forbidden', message: 'Managers only.' },
  });

  await expect(api.events.deleteEvent('event-1')).rejects.toMatchObject({
    code: 'forbidden',
    message: 'Managers only.',
  });
});

test('the error page of a proxy counts as offline', async () => {
  const { api } = createTestApi({ status: 502, data: '<html>Bad Gateway</html>' });

  await expect(api.users.getUser()).rejects.toMatchObject({ code: 'offline' });
});

test('a request times out after 15 s', async () => {
  const request = createTestApi().api.users.getUser();

  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('a request that its caller aborts is cancelled, not timed out', async () => {
  const controller = new AbortController();
  const request = createTestApi().api.geo.searchCities('Ber', controller.signal);

  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test('a 401 for a replaced token leaves the new session alone', async () => {
  const { api } = createTestApi({
    status: 401,
    data: { code: 'unauthenticated', message: 'Sign in.' },
  });
  const handleRejection = jest.fn();
  api.connection.subscribe('sessionRejected', handleRejection);

  const request = api.users.getUser();
  api.connection.setToken('newer');
  await Promise.allSettled([request]);

  expect(handleRejection).not.toHaveBeenCalled();
});

test('an explicit token is sent instead of the current one', () => {
  const { api, requests } = createTestApi();

  void api.auth.signOut('older');

  expect(requests[0]?.headers.Authorization).toBe('Bearer older');
});

test('an upload fails after 15 s without progress', async () => {
  const upload = createTestApi().api.photos.uploadPhoto(photoFields);

  jest.advanceTimersByTime(15_000);

  await expect(upload).rejects.toMatchObject({ code: 'timeout' });
});

test('an upload that makes progress may take longer than 15 s', () => {
  const { api, requests } = createTestApi();
  void api.photos.uploadPhoto(photoFields);

  jest.advanceTimersByTime(10_000);
  requests[0]?.onUploadProgress?.({ progress: 0.5, loaded: 1, bytes: 1, lengthComputable: true });
  jest.advanceTimersByTime(10_000);

  expect(requests[0]?.signal?.aborted).toBe(false);
});
