import { screen } from '@testing-library/react-native';

import { insertUser } from '@dev/fake-api/factories';
import { createTestApp, findButton, findHeading, pressControl } from '@dev/testing/testApp';

import {
  EMAIL,
  findRateHeading,
  openSignInLink,
  requestSignInLink,
  startClubAction,
} from './signInSteps';

const linkPath = `sign-in?token=${EMAIL}`;

function createAppWithMailedLink() {
  const app = createTestApp();
  const user = insertUser(app.database, { email: EMAIL, displayName: 'Mara' });
  app.database.mailedAddresses.add(EMAIL);
  return { ...app, user };
}

test('a link signs in on a cold start', async () => {
  const app = createAppWithMailedLink();

  await app.launch(linkPath);

  expect(await screen.findByText('Signed in as Mara')).toBeOnTheScreen();
  expect(app.device.token).not.toBeNull();
});

test('the guest’s action continues after a cold start', async () => {
  const app = createAppWithMailedLink();
  await startClubAction(app, 'Rate');
  await screen.unmountAsync();

  await app.launch(linkPath);

  expect(await findRateHeading()).toBeOnTheScreen();
});

test('closing Sign-in drops the guest’s action', async () => {
  await startClubAction(createAppWithMailedLink(), 'Rate');
  await pressControl('Close');

  await openSignInLink(EMAIL);

  await screen.findByText('Signed in as Mara');
  expect(screen.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
});

test.each(['sign-in?token=used', 'sign-in'])('the link %s offers a new one', async (path) => {
  await createTestApp().launch(path);
  await findHeading('This link has expired');

  await pressControl('Get a new link');

  expect(await findButton('Send me a sign-in link')).toBeOnTheScreen();
});

test('an expired link leads back to an open code screen', async () => {
  await startClubAction(createTestApp(), 'Rate');
  await requestSignInLink();
  await findHeading('Check your inbox');
  await openSignInLink('used');

  await pressControl('Get a new link');

  expect(await findHeading('Check your inbox')).toBeOnTheScreen();
});

test('a valid link works while an expired one is still shown', async () => {
  await createAppWithMailedLink().launch('sign-in?token=used');
  await findHeading('This link has expired');

  await openSignInLink(EMAIL);

  expect(await screen.findByText('Signed in as Mara')).toBeOnTheScreen();
});

test('a link that was opened offline can be retried', async () => {
  const app = createAppWithMailedLink();
  app.device.isConnected = false;
  await app.launch(linkPath);
  await findHeading('We couldn’t sign you in');

  await app.setConnected(true);
  await pressControl('Retry');

  expect(await screen.findByText('Signed in as Mara')).toBeOnTheScreen();
});

test('a member’s session stays, and the link unused, until they choose', async () => {
  const app = createAppWithMailedLink();
  app.signInAsMember();
  const { token } = app.device;

  await app.launch(linkPath);

  await findHeading('You’re already signed in');
  expect(app.device.token).toBe(token);
  expect(app.database.mailedAddresses).toContain(EMAIL);
});

test('switching to the link’s account ends the previous session', async () => {
  const app = createAppWithMailedLink();
  app.signInAsMember({ displayName: 'Jonas' });
  await app.launch('profile');
  await screen.findByText('Jonas');
  await openSignInLink(EMAIL);

  await pressControl('Switch account');

  await screen.findByText('Signed in as Mara');
  expect([...app.database.userIdsByToken.values()]).toEqual([app.user.id]);
});
