import { createFakeApi } from '@dev/fake-api';
import { FakeDatabase } from '@dev/fake-api/database';
import { insertUser } from '@dev/fake-api/factories';

test.each(['password', 'isSuspended', 'blockedUserIds'])(
  'a user is returned without %s',
  async (fieldName) => {
    const database = new FakeDatabase();
    const credentials = { email: 'mara@example.com', password: 'correct horse' };
    insertUser(database, { ...credentials, isSuspended: false });

    const { user } = await createFakeApi(database).auth.signInWithPassword(credentials);

    expect(user).not.toHaveProperty(fieldName);
  },
);
