import { createApi, type Api } from '@/lib/api';
import { createFakeApi } from '@dev/fake-api';
import { FAKE_SIGN_IN_CODE } from '@dev/fake-api/auth';
import { FakeDatabase } from '@dev/fake-api/database';
import { insertSession, insertUser } from '@dev/fake-api/factories';

import { createMember, readSignInMail, signInToDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';

export interface Backend {
  createGuest(): Api;
  createMember(): Promise<Api>;
  createModerator(): Promise<Api>;
  readCode(email: string): Promise<string>;
}

function createFakeBackend(): Backend {
  const database = new FakeDatabase();

  async function signInAs(role: 'member' | 'moderator') {
    const api = createFakeApi(database);
    api.connection.setToken(insertSession(database, insertUser(database, { role })));
    return api;
  }

  return {
    createGuest: () => createFakeApi(database),
    createMember: () => signInAs('member'),
    createModerator: () => signInAs('moderator'),
    readCode: async () => FAKE_SIGN_IN_CODE,
  };
}

function createRealBackend(): Backend {
  return {
    createGuest: () => createApi(API_URL),
    createMember: async () => (await createMember()).api,
    createModerator: async () => (await signInToDemoAccount('moderator')).api,
    readCode: async (email) => (await readSignInMail(email)).code,
  };
}

export const backendFactories = {
  'the fake API': createFakeBackend,
  'the real server': createRealBackend,
};
