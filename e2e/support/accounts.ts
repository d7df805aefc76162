import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { createApi, type Api } from '@/lib/api';
import type { Session } from '@/lib/api/schema';

import { API_URL, SERVER_LOG_PATH } from './addresses';

/** A session on the real server, with the app's own API client. */
export type Account = Session & { api: Api };

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Waits for a mail to `email`, and returns the code and the link's token of the latest one. */
export async function readSignInMail(email: string): Promise<{ code: string; token: string }> {
  const mailPattern = new RegExp(`for ${email}\\s+Code +(\\d+)\\s+Link +\\S+token=(\\S+)\\n`, 'g');
  const findMail = () => [...readFileSync(SERVER_LOG_PATH, 'utf8').matchAll(mailPattern)].at(-1);
  await expect.poll(findMail, { intervals: [100] }).toBeDefined();
  const [, code = '', token = ''] = findMail() ?? [];
  return { code, token };
}

export async function createMember(displayName = 'Test Member'): Promise<Account> {
  const api = createApi(API_URL);
  const email = createEmail();
  await api.auth.requestSignInMail(email);
  const { token } = await api.auth.verifySignIn({ token: (await readSignInMail(email)).token });
  api.connection.setToken(token);
  return { api, token, user: await api.users.updateUser({ displayName }) };
}

/** Tests run in parallel, so they leave the data of these accounts as it is. */
export async function signInToDemoAccount(
  role: 'member' | 'manager' | 'moderator',
): Promise<Account> {
  const api = createApi(API_URL);
  const session = await api.auth.signInWithPassword({
    email: `${role}@nightpin.test`,
    password: 'nightpin-demo',
  });
  api.connection.setToken(session.token);
  return { api, ...session };
}
