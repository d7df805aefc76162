import { create } from 'zustand';

/**
 * The password that the mailed code or link will set. It is held only in memory, and not in route
 * parameters, which crash reports can include.
 */
export const pendingPasswordStore = create<{ newPassword: string | undefined }>(() => ({
  newPassword: undefined,
}));
