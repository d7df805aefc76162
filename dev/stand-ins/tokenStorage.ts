import type { TokenStorage } from '@/lib/services/types';

const TOKEN_KEY = 'preview.token';
const REVOCATIONS_KEY = 'preview.pendingRevocations';

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  readPendingRevocations: async () => JSON.parse(localStorage.getItem(REVOCATIONS_KEY) ?? '[]'),
  savePendingRevocations: async (revocations) =>
    localStorage.setItem(REVOCATIONS_KEY, JSON.stringify(revocations)),
};
