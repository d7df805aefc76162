import { act, screen } from '@testing-library/react-native';

import { DECISION_POLL_INTERVAL_MS } from '@/lib/hooks/clubs/useDecisionPolling';
import { insertClub } from '@dev/fake-api/factories';
import { insertClaim } from '@dev/testing/catalogue';
import { createTestApp, findButton, pressControl } from '@dev/testing/testApp';

function createAppWithPendingClub() {
  const app = createTestApp();
  const createdBy = app.signInAsMember().id;
  return { app, club: insertClub(app.database, { name: 'Tresor', status: 'pending', createdBy }) };
}

async function waitForNextPoll() {
  await act(() => jest.advanceTimersByTimeAsync(DECISION_POLL_INTERVAL_MS));
}

test('the open page of a pending club shows its rejection', async () => {
  const { app, club } = createAppWithPendingClub();
  await app.launch(`clubs/${club.id}`);
  await findButton('Navigate');
  Object.assign(club, { status: 'rejected', rejectionReason: 'It is a bar.' });

  await waitForNextPoll();

  expect(await screen.findByText('It is a bar.')).toBeOnTheScreen();
});

test('an approved club appears on the open map', async () => {
  const { app, club } = createAppWithPendingClub();
  insertClub(app.database, { name: 'Prisma' });
  await app.launch();
  await findButton(/^Prisma, /);
  club.status = 'approved';

  await waitForNextPoll();

  expect(await findButton(/^Tresor, /)).toBeOnTheScreen();
});

test('Your submissions shows the rejection of a claim', async () => {
  const app = createTestApp();
  const claim = insertClaim(app.database, {
    club: insertClub(app.database),
    claimant: app.signInAsMember(),
  });
  await app.launch('profile');
  await pressControl('Your submissions, 1 awaiting review');
  await screen.findByText('Awaiting review');
  claim.status = 'rejected';

  await waitForNextPoll();

  expect(await screen.findByText('Not approved')).toBeOnTheScreen();
});

test('the profile is not polled while nothing awaits review', async () => {
  const app = createTestApp();
  app.signInAsMember();
  await app.launch('profile');
  await screen.findByText('Your night map');
  const getUser = jest.spyOn(app.services.api.users, 'getUser');

  await waitForNextPoll();

  expect(getUser).not.toHaveBeenCalled();
});
