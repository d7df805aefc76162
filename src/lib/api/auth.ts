import type { HttpClient } from './httpClient';
import type { PasswordInput, VerifyInput } from './schema';

export function createAuthApi({ request }: HttpClient) {
  return {
    requestSignInMail: (email: string) => request('post', '/auth/magic', { body: { email } }),
    verifySignIn: (body: VerifyInput) => request('post', '/auth/verify', { body }),
    signInWithPassword: (body: PasswordInput) => request('post', '/auth/password', { body }),
    signOut: (token?: string) => request('delete', '/auth/session', { token }),
  };
}
