import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '@dev/fake-api/auth';
import { insertUser } from '@dev/fake-api/factories';
import { createTestApp, fillField, findHeading, pressControl } from '@dev/testing/testApp';

import { EMAIL, findRateHeading, openSignInLink, startClubAction } from './signInSteps';

const oldPassword = 'acid house 303';
const newPassword = 'four on the floor';

async function openPasswordSignIn(email = EMAIL) {
  const app = createTestApp();
  const user = insertUser(app.database, { email: EMAIL, password: oldPassword });
  await startClubAction(app, 'Rate');
  await fillField('E-mail address', email);
  await pressControl('Use a password');
  return { ...app, user };
}

async function requestPasswordCode(password = newPassword) {
  await fillField('New password', password);
  await pressControl('Send me a code');
  await findHeading('Check your inbox');
}

test('a password signs in with the address from the first screen', async () => {
  await openPasswordSignIn();

  await fillField('Password', oldPassword);
  await pressControl('Sign in');

  expect(await findRateHeading()).toBeOnTheScreen();
});

test('a wrong password shows its message in the form, which keeps its input', async () => {
  await openPasswordSignIn();

  await fillField('Password', 'acid house 808');
  await pressControl('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/password is wrong/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('acid house 808');
});

test('the password is masked until Show password is pressed', async () => {
  await openPasswordSignIn();
  expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a short new password is refused before a mail is sent', async () => {
  const { database } = await openPasswordSignIn();
  await pressControl('Create account');

  await fillField('New password', 'disco');
  await pressControl('Send me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  expect(database.mailedAddresses.size).toBe(0);
});

test('the code creates an account with the chosen password', async () => {
  const { database } = await openPasswordSignIn('new@example.com');
  await pressControl('Create account');
  await requestPasswordCode();

  await fillField('6-digit code', FAKE_SIGN_IN_CODE);

  await findHeading('What should we call you?');
  expect(database.users.at(-1)).toMatchObject({ email: 'new@example.com', password: newPassword });
});

test('the mail’s link also sets the new password', async () => {
  const { user } = await openPasswordSignIn();
  await pressControl('Forgot password?');
  await requestPasswordCode();

  await openSignInLink(EMAIL);

  await findRateHeading();
  expect(user.password).toBe(newPassword);
});

test('the link of an abandoned reset leaves the password unchanged', async () => {
  const { user } = await openPasswordSignIn();
  await pressControl('Forgot password?');
  await requestPasswordCode();
  await pressControl('Back');
  await pressControl('Back');

  await openSignInLink(EMAIL);

  await findRateHeading();
  expect(user.password).toBe(oldPassword);
});

describe('when the link restarts the app during a reset', () => {
  async function restartFromLink() {
    const { user, launch } = await openPasswordSignIn();
    await pressControl('Forgot password?');
    await requestPasswordCode();
    // A terminated app runs no cleanup, so its storage stays as it was.
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await screen.unmountAsync();
    await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
    await launch(`sign-in?token=${EMAIL}`);
    return user;
  }

  test('the password is asked for again, and saved', async () => {
    const user = await restartFromLink();

    await fillField('New password', newPassword);
    await pressControl('Save password');

    await findRateHeading();
    expect(user.password).toBe(newPassword);
  });

  test('"Not now" signs in and keeps the old password', async () => {
    const user = await restartFromLink();

    await pressControl('Not now');

    await findRateHeading();
    expect(user.password).toBe(oldPassword);
  });
});

test('a password that waits for its code is not written to storage', async () => {
  await openPasswordSignIn();
  await pressControl('Forgot password?');

  await requestPasswordCode('only in memory');

  expect(JSON.stringify(jest.mocked(AsyncStorage.setItem).mock.calls)).not.toContain(
    'only in memory',
  );
});

test('a member changes their password and returns to Settings', async () => {
  const app = createTestApp();
  const user = app.signInAsMember({ email: EMAIL, password: oldPassword });
  await app.launch('profile');
  await pressControl('Settings');
  await pressControl(/password/i);
  await requestPasswordCode();

  await openSignInLink(EMAIL);

  expect(await findHeading('Settings')).toBeOnTheScreen();
  expect(user.password).toBe(newPassword);
});
