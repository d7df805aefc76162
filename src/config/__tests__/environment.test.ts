jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

function loadApiUrl(): string {
  jest.resetModules();
  return jest.requireActual<typeof import('../environment')>('../environment').API_URL;
}

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Object.assign(globalThis, { __DEV__: true });
});

test('uses EXPO_PUBLIC_API_URL without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(loadApiUrl()).toBe('https://api.example.com');
});

test('defaults to port 8080 of the Metro host in development', () => {
  expect(loadApiUrl()).toBe('http://192.168.1.20:8080');
});

test('names the missing variable in a release build', () => {
  Object.assign(globalThis, { __DEV__: false });

  expect(loadApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
