import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '../tokenStorage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => mockKeychain.delete(key)),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
  await tokenStorage.saveToken('session-token');
});

test('reads the saved token', async () => {
  expect(await tokenStorage.readToken()).toBe('session-token');
});

test('reads null after the token is deleted', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('keeps the token readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'session-token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('discards a token that survived a reinstallation', async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('rejects when the keychain is unreadable', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(tokenStorage.readToken()).rejects.toThrow('keychain is locked');
});

describe('pending revocations', () => {
  const revocations = [{ token: 'ended-token', hadBackgroundLocation: false }];

  test('are empty until some are saved', async () => {
    expect(await tokenStorage.readPendingRevocations()).toEqual([]);
  });

  test('are kept in the keychain, and so survive a reinstallation', async () => {
    await tokenStorage.savePendingRevocations(revocations);
    await AsyncStorage.clear();

    expect(await tokenStorage.readPendingRevocations()).toEqual(revocations);
  });

  test('are never read as the session token', async () => {
    await tokenStorage.deleteToken();
    await tokenStorage.savePendingRevocations(revocations);

    expect(await tokenStorage.readToken()).toBeNull();
  });
});
