import { screen } from '@testing-library/react-native';

import { insertClub } from '@dev/fake-api/factories';
import { insertClaim } from '@dev/testing/catalogue';
import {
  createTestApp,
  fillField,
  findButton,
  pressControl,
  type TestApp,
} from '@dev/testing/testApp';

function createMemberApp() {
  const app = createTestApp();
  return {
    app,
    claimant: app.signInAsMember(),
    club: insertClub(app.database, { name: 'Tresor' }),
  };
}

async function openSettings(app: TestApp) {
  await app.launch('profile');
  await pressControl('Settings');
}

async function searchForClub(app: TestApp, text: string) {
  await openSettings(app);
  await pressControl('Claim a club');
  await fillField('Your club’s name', text);
}

async function sendClaim(app: TestApp, note: string) {
  await searchForClub(app, 'tres');
  await pressControl(/^Tresor, /);
  await fillField('How are you connected?', note);
  await pressControl('Send claim');
}

test('a sent claim is listed as awaiting review, with its note', async () => {
  await sendClaim(createMemberApp().app, ' I own it. ');

  await pressControl('See your submissions');

  expect(await screen.findByText('I own it.')).toBeOnTheScreen();
  expect(screen.getByText('Awaiting review')).toBeOnTheScreen();
});

test('a claim needs a note', async () => {
  await sendClaim(createMemberApp().app, '   ');

  expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
});

test('a second claim shows the refusal', async () => {
  const { app, club, claimant } = createMemberApp();
  insertClaim(app.database, { club, claimant });

  await sendClaim(app, 'I own it.');

  expect(await screen.findByText('You have already claimed this club.')).toBeOnTheScreen();
});

test('a club that is not found can be added under the typed name', async () => {
  await searchForClub(createMemberApp().app, 'Funkhaus');

  await pressControl('Add a club');

  expect(await screen.findByLabelText('Club name')).toHaveDisplayValue('Funkhaus');
});

test('picking a club that the member manages opens its console', async () => {
  const { app, club, claimant } = createMemberApp();
  claimant.managedClubIds = [club.id];
  await searchForClub(app, 'tres');

  await pressControl(/^Tresor, /);

  expect(await findButton('New party')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Awaiting review'],
  ['approved', 'Approved'],
  ['rejected', 'Not approved'],
] as const)('a submitted club that is %s shows "%s"', async (status, expected) => {
  const { app, claimant } = createMemberApp();
  insertClub(app.database, { status, createdBy: claimant.id });
  await openSettings(app);

  await pressControl('Your submissions');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a rejected claim shows the reason', async () => {
  const { app, club, claimant } = createMemberApp();
  insertClaim(app.database, { club, claimant, status: 'rejected', rejectionReason: 'No proof.' });
  await openSettings(app);
  await pressControl('Your submissions');

  await pressControl('Claims', 'radio');

  expect(await screen.findByText('No proof.')).toBeOnTheScreen();
});

test('a claim approved while the app is open leads to the console', async () => {
  const { app, club, claimant } = createMemberApp();
  await openSettings(app);
  await screen.findByText('Your submissions');
  insertClaim(app.database, { club, claimant, status: 'approved' });
  claimant.managedClubIds = [club.id];

  await pressControl('Your submissions');
  await pressControl('Claims', 'radio');
  await pressControl('Manage club');

  expect(await findButton('New party')).toBeOnTheScreen();
});
