import { create } from 'zustand';

import { createPersistedStore } from './createPersistedStore';

/** Longer than a link works, because the mail can be sent again. */
const REQUEST_LIFETIME_MS = 60 * 60_000;

/**
 * The password that the mailed code or link will set. It is held only in memory, and not in route
 * parameters, which crash reports can include.
 */
export const pendingPasswordStore = create<{ newPassword: string | undefined }>(() => ({
  newPassword: undefined,
}));

const requestStore = createPersistedStore('passwordRequest', { requestedAt: 0 });

export function setPendingPassword(newPassword: string): void {
  pendingPasswordStore.setState({ newPassword });
  requestStore.setState({ requestedAt: Date.now() });
}

export function clearPendingPassword(): void {
  pendingPasswordStore.setState({ newPassword: undefined });
  requestStore.setState({ requestedAt: 0 });
}

/** True if the system terminated the app while a password was waiting for its mail. */
export function isPendingPasswordLost(): boolean {
  const isRequestOpen = Date.now() - requestStore.getState().requestedAt < REQUEST_LIFETIME_MS;
  return isRequestOpen && pendingPasswordStore.getState().newPassword === undefined;
}
