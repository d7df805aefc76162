import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { insertClub } from '@dev/fake-api/factories';
import { findButton, pressControl, waitForPersistedCache } from '@dev/testing/testApp';

import { createProfileApp } from './profileTestApp';

const CELEBRATION_TITLE = /^New (badge|level)$/;

/** Launches on a club's page, where toggling a favourite or a follow reloads the achievements. */
async function launchOnClub(app = createProfileApp()) {
  await app.launch(`clubs/${insertClub(app.database).id}`);
  await waitForPersistedCache('first_verdict');
  return app;
}

test('a new badge is celebrated beside the points toast', async () => {
  const app = await launchOnClub();
  app.insertRatedClub();

  await pressControl('Follow');

  expect(await screen.findByText('First Verdict')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('+2 points');
});

test('a new level is announced to screen readers', async () => {
  const app = await launchOnClub();
  app.user.level = 'clubber';

  await pressControl('Add to favourites');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('New level: Clubber'),
  );
});

test('a level and a badge are celebrated one after the other', async () => {
  const app = await launchOnClub();
  app.user.level = 'clubber';
  app.insertRatedClub();

  await pressControl('Add to favourites');

  await screen.findByText('New level');
  expect(await screen.findByText('New badge')).toBeOnTheScreen();
  expect(screen.queryByText('New level')).toBeNull();
});

test('a tap dismisses the celebration', async () => {
  const app = await launchOnClub();
  app.insertRatedClub();
  await pressControl('Add to favourites');

  await pressControl('New badge: First Verdict');

  expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
});

test('what the account has at its first load is not celebrated', async () => {
  const app = createProfileApp({ level: 'clubber' });
  app.insertRatedClub();

  await launchOnClub(app);

  expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
});

test('dropping to a lower level is not celebrated', async () => {
  const app = await launchOnClub(createProfileApp({ level: 'clubber' }));
  screen.unmount();
  app.user.level = 'newcomer';

  await app.launch('profile');

  await screen.findAllByText('Newcomer');
  expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
});

test('a badge is not celebrated again after a restart', async () => {
  const app = await launchOnClub();
  app.insertRatedClub();
  await pressControl('Add to favourites');
  await screen.findByText(CELEBRATION_TITLE);
  await waitFor(() => expect(screen.queryByText(CELEBRATION_TITLE)).not.toBeOnTheScreen());
  screen.unmount();

  await app.launch('profile');

  await findButton('First Verdict, Earned');
  expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
});
