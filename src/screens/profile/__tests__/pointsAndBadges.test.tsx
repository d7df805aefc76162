import { screen } from '@testing-library/react-native';

import { insertClub } from '@dev/fake-api/factories';
import { findButton } from '@dev/testing/testApp';

import { createProfileApp } from './profileTestApp';

function createAppWithRules() {
  const app = createProfileApp();
  jest.spyOn(app.services.api.points, 'getPointRules').mockResolvedValue({
    actions: [{ action: 'photo', points: 7, dailyLimit: 4 }],
    levels: [
      { level: 'newcomer', minPoints: 0 },
      { level: 'clubber', minPoints: 250 },
    ],
  });
  return app;
}

test('the history shows each entry under its month', async () => {
  const app = createProfileApp({ points: 10 });
  app.database.pointEntries.push({
    id: app.database.createId(),
    userId: app.user.id,
    action: 'rate',
    clubId: insertClub(app.database).id,
    clubName: 'Kesselraum',
    points: 10,
    createdAt: new Date(2026, 11, 5, 2).toISOString(),
  });

  await app.openFromProfile('History');

  expect(await findButton('Kesselraum, Rating, Sat 5 Dec, +10 points')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('the rules state the server’s points and limits', async () => {
  await createAppWithRules().openFromProfile('History', 'How points work');

  expect(await screen.findByText('+7')).toBeOnTheScreen();
  expect(screen.getByText('Up to 4 a day per club')).toBeOnTheScreen();
});

test('the rules state the server’s levels', async () => {
  await createAppWithRules().openFromProfile('History', 'How points work');

  expect(await screen.findByText('0–249 points')).toBeOnTheScreen();
  expect(screen.getByText('250+ points')).toBeOnTheScreen();
});

test('the badges screen shows earned badges, and the progress of locked ones', async () => {
  const app = createProfileApp();
  app.insertRatedClub();

  await app.openFromProfile('Badges: 1 of 3');

  expect(await screen.findByText('1 of 3 earned')).toBeOnTheScreen();
  expect(await findButton('First Verdict, Earned')).toBeOnTheScreen();
  expect(await findButton('Critic, Locked, 1 of 10')).toBeOnTheScreen();
});

test('a locked badge’s sheet says how to earn it and what is left', async () => {
  const app = createProfileApp();
  app.insertRatedClub();

  await app.openFromProfile(/^Critic, /);

  expect(await screen.findByText('Rate 10 clubs.')).toBeOnTheScreen();
  expect(screen.getByText('9 to go')).toBeOnTheScreen();
});
