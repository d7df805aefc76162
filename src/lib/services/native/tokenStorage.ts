import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types';

const TOKEN_KEY = 'nightpin.sessionToken';
const REVOCATIONS_KEY = 'nightpin.pendingRevocations';
const INSTALLATION_MARKER_KEY = 'nightpin.installed';

// The background location task reads the token while the phone is locked.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, keychainOptions);
}

/** The iOS keychain survives an uninstall; AsyncStorage does not. */
async function deleteTokenOfPreviousInstallation(): Promise<void> {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await deleteToken();
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  }
}

export const tokenStorage: TokenStorage = {
  async readToken() {
    await deleteTokenOfPreviousInstallation();
    return SecureStore.getItemAsync(TOKEN_KEY, keychainOptions);
  },

  async saveToken(token) {
    await deleteTokenOfPreviousInstallation();
    await SecureStore.setItemAsync(TOKEN_KEY, token, keychainOptions);
  },

  deleteToken,

  async readPendingRevocations() {
    return JSON.parse((await SecureStore.getItemAsync(REVOCATIONS_KEY, keychainOptions)) ?? '[]');
  },

  savePendingRevocations(revocations) {
    return SecureStore.setItemAsync(REVOCATIONS_KEY, JSON.stringify(revocations), keychainOptions);
  },
};
