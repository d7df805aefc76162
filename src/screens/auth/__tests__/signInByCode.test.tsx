import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { FAKE_SIGN_IN_CODE } from '@dev/fake-api/auth';
import { insertUser } from '@dev/fake-api/factories';
import { stallRequest } from '@dev/testing/requests';
import {
  createTestApp,
  fillField,
  findButton,
  findHeading,
  pressControl,
} from '@dev/testing/testApp';

import { EMAIL, findRateHeading, requestSignInLink, startClubAction } from './signInSteps';

async function openCodeScreen(actionName = 'Rate') {
  const app = createTestApp();
  const user = insertUser(app.database, { email: EMAIL });
  const club = await startClubAction(app, actionName);
  await requestSignInLink();
  await findHeading('Check your inbox');
  return { ...app, user, club };
}

test('the title names the guest’s action', async () => {
  await startClubAction(createTestApp(), 'Rate');

  expect(await findHeading('Sign in to rate Kesselraum')).toBeOnTheScreen();
});

test('Terms opens the server’s page', async () => {
  const app = createTestApp();
  await startClubAction(app, 'Rate');

  await pressControl('Terms');

  expect(app.services.links.openUrl).toHaveBeenCalledWith('https://api.example.com/terms');
});

test('an unfinished address gets an error and no mail', async () => {
  const app = createTestApp();
  await startClubAction(app, 'Rate');

  await requestSignInLink('mara@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an e-mail address/);
  expect(app.database.mailedAddresses.size).toBe(0);
});

test('a refused mail request shows the server’s message', async () => {
  const app = createTestApp();
  jest
    .spyOn(app.services.api.auth, 'requestSignInMail')
    .mockRejectedValue(new ApiError('rate_limited', 'Too many e-mails.'));
  await startClubAction(app, 'Rate');

  await requestSignInLink();

  expect(await screen.findByRole('alert')).toHaveTextContent('Too many e-mails.');
});

test('a code that is pasted with spaces signs in, and Rate opens', async () => {
  const { device } = await openCodeScreen();

  await fillField('6-digit code', ' 123 456 ');

  expect(await findRateHeading()).toBeOnTheScreen();
  expect(device.token).not.toBeNull();
});

test('a code signs in even when the token cannot be stored', async () => {
  const { services } = await openCodeScreen();
  jest.spyOn(services.tokenStorage, 'saveToken').mockRejectedValue(new Error('keychain error'));

  await fillField('6-digit code', FAKE_SIGN_IN_CODE);

  expect(await findRateHeading()).toBeOnTheScreen();
});

test('Back from the resumed action leads to the club, not to a sign-in screen', async () => {
  await openCodeScreen();
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);
  await findRateHeading();

  await pressControl('Close');

  expect(await findButton('Navigate')).toBeOnTheScreen();
});

test('a guest’s Follow is applied after sign-in', async () => {
  const { user, club } = await openCodeScreen('Follow');

  await fillField('6-digit code', FAKE_SIGN_IN_CODE);

  expect(await findButton('Following')).toBeOnTheScreen();
  await waitFor(() => expect(user.followedClubIds).toEqual([club.id]));
});

test('a wrong code shows its error and empties the field', async () => {
  await openCodeScreen();

  await fillField('6-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent('That is wrong or has expired.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code that was entered offline can be sent again', async () => {
  const { setConnected } = await openCodeScreen();
  await setConnected(false);
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);
  await screen.findByText('You are offline');

  await setConnected(true);
  await screen.findByRole('button', { name: 'Continue', disabled: false });
  await pressControl('Continue');

  expect(await findRateHeading()).toBeOnTheScreen();
});

describe('resending', () => {
  test('is not offered during the countdown', async () => {
    await openCodeScreen();

    expect(screen.getByText(/Send it again in \d+ s/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send it again' })).toBeNull();
  });

  test('sends another mail after 30 seconds, including time in the background', async () => {
    const { database } = await openCodeScreen();
    database.mailedAddresses.clear();

    jest.setSystemTime(Date.now() + 29_000);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await pressControl('Send it again');

    expect(await screen.findByText(/Send it again in \d+ s/)).toBeOnTheScreen();
    expect([...database.mailedAddresses]).toEqual([EMAIL]);
  });
});

test('a first sign-in asks for a display name before the action continues', async () => {
  const app = createTestApp();
  await startClubAction(app, 'Rate');
  await requestSignInLink(' Mara@Example.com ');
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);

  await fillField('Display name', ' Mara ');
  await pressControl('Continue');

  expect(await findRateHeading()).toBeOnTheScreen();
  expect(app.database.users).toMatchObject([{ email: EMAIL, displayName: 'Mara' }]);
});

test('a member without a display name is asked again after a restart', async () => {
  const app = createTestApp();
  app.signInAsMember({ needsDisplayName: true });

  await app.launch();

  expect(await findHeading('What should we call you?')).toBeOnTheScreen();
});

test('a display name of one character is refused', async () => {
  const app = createTestApp();
  app.signInAsMember({ needsDisplayName: true });
  await app.launch();

  await fillField('Display name', 'M ');
  await pressControl('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 2 characters.');
});

test('a second submission during the request sends no second mail', async () => {
  const app = createTestApp();
  const requestMail = jest
    .spyOn(app.services.api.auth, 'requestSignInMail')
    .mockImplementation(stallRequest);
  await startClubAction(app, 'Rate');
  await requestSignInLink();

  await act(async () => fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing'));

  expect(requestMail).toHaveBeenCalledTimes(1);
});
