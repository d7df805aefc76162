import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ApiError } from '@/lib/api/errors';
import { saveDraft } from '@/lib/photos/drafts';
import { insertClub, insertPhoto } from '@dev/fake-api/factories';
import {
  createTestApp,
  findButton,
  findHeading,
  pressControl,
  waitForPersistedCache,
} from '@dev/testing/testApp';

import { createProfileApp } from './profileTestApp';

test('shows the name and the month of joining', async () => {
  await createProfileApp({ createdAt: '2026-03-15T12:00:00Z' }).openFromProfile();

  expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
  expect(screen.getByText('Clubbing since March 2026')).toBeOnTheScreen();
});

test('shows the points, the level and the distance to the next level', async () => {
  const nextLevel = { level: 'club_expert', minPoints: 500 } as const;

  await createProfileApp({
    points: 342,
    level: 'clubber',
    levelProgress: 0.6,
    nextLevel,
  }).openFromProfile();

  expect(screen.getByText('342 points')).toBeOnTheScreen();
  expect(screen.getByText('Clubber')).toBeOnTheScreen();
  expect(screen.getByText('158 points to Club Expert')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Level progress' })).toHaveAccessibilityValue({
    now: 60,
  });
});

test('names no next level on the top level', async () => {
  await createProfileApp({
    points: 612,
    level: 'club_expert',
    nextLevel: undefined,
  }).openFromProfile();

  expect(screen.getByText('You’ve reached the top level')).toBeOnTheScreen();
});

test('counts ratings, photos, follows and cities', async () => {
  const app = createProfileApp();
  const club = app.insertRatedClub({ city: 'Berlin' });
  app.insertRatedClub({ city: 'Ibiza' });
  insertPhoto(app.database, { clubId: club.id, author: app.user });
  app.user.followedClubIds.push(club.id);

  await app.openFromProfile();

  for (const name of ['2 ratings', '1 photo', '1 following', '2 cities']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a favourite opens its club', async () => {
  const app = createProfileApp();
  app.insertFavourite({ name: 'Kesselraum' });

  await app.openFromProfile('Kesselraum, Berlin');

  expect(await findButton('Navigate')).toBeOnTheScreen();
});

test('the genre mix states each genre’s count in words', async () => {
  const app = createProfileApp();
  app.insertFavourite({ genres: ['techno', 'house'] });
  app.insertRatedClub({ genres: ['techno'] });

  await app.openFromProfile();

  expect(screen.getByLabelText('Techno, 2 clubs')).toBeOnTheScreen();
  expect(screen.getByLabelText('House, 1 club')).toBeOnTheScreen();
});

test('lists the photo drafts', async () => {
  const app = createProfileApp();
  await app.openFromProfile();
  const draft = { id: 'draft', clubId: 'club', clubName: 'Goldfisch', caption: 'Lasers' };

  await act(() => saveDraft(app.services.files, draft, 'file:///photo.jpg'));

  expect(await screen.findByText('Lasers')).toBeOnTheScreen();
});

test('invites a new member to find a club on the map', async () => {
  await createProfileApp().openFromProfile('Find a club');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test.each([
  ['Claim a club', 'Which club do you run?'],
  ['Account and settings', 'Settings'],
])('"%s" leads to "%s"', async (buttonName, expectedHeading) => {
  await createProfileApp().openFromProfile(buttonName);

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

test('pulling down loads what changed elsewhere', async () => {
  const app = createProfileApp();
  await app.openFromProfile();
  app.insertFavourite({ name: 'Kesselraum' });

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(await findButton('Kesselraum, Berlin')).toBeOnTheScreen();
  expect(await findButton('1 city')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const app = createProfileApp();
  const getUser = jest
    .spyOn(app.services.api.users, 'getUser')
    .mockRejectedValue(new ApiError('internal', 'Try again.'));
  await app.launch('profile');
  await findButton('Retry');
  getUser.mockRestore();

  await pressControl('Retry');

  expect(await findHeading('Mara')).toBeOnTheScreen();
});

test('stays readable after a restart without a connection', async () => {
  const app = createProfileApp({ points: 10 });
  app.insertFavourite({ name: 'Kesselraum' });
  app.insertRatedClub({}, 'Great sound.');
  await app.openFromProfile();
  await waitForPersistedCache('Great sound.');
  screen.unmount();
  app.device.isConnected = false;
  app.database.isReachable = false;

  await app.launch('profile');

  expect(screen.getByText('10 points')).toBeOnTheScreen();
  expect(screen.getByText('Kesselraum')).toBeOnTheScreen();
  expect(screen.getByText('Great sound.')).toBeOnTheScreen();
});

describe('roles', () => {
  test('a member has no role entries', async () => {
    await createProfileApp().openFromProfile();

    expect(screen.queryByText(/Manager console|Moderation queue/)).toBeNull();
  });

  test('a manager has the console, with the number of clubs', async () => {
    const app = createProfileApp({ role: 'manager' });
    app.user.managedClubIds.push(insertClub(app.database).id);

    await app.openFromProfile();

    expect(await findButton('Manager console, 1 club')).toBeOnTheScreen();
  });

  test('a moderator has the queue, with its open count', async () => {
    const app = createProfileApp({ role: 'moderator' });
    jest
      .spyOn(app.services.api.moderation, 'getModerationCounts')
      .mockResolvedValue({ clubs: 1, claims: 2, reports: 4 });

    await app.openFromProfile();

    expect(await findButton('Moderation queue, 7 open')).toBeOnTheScreen();
  });
});

test('a guest sees what an account gives', async () => {
  await createTestApp().launch('profile');

  expect(await screen.findByText('Rate a club')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Badges to collect' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
