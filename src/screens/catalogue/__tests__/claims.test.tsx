import { screen } from '@testing-library/react-native';

import { insertClub } from '@dev/fake-api/factories';
import { insertClaim } from '@dev/testing/catalogue';
import {
  createTestApp,
  fillField,
  findButton,
  findHeading,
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

async function fillClaimForm(app: TestApp, note: string) {
  await searchForClub(app, 'tres');
  await pressControl(/^Tresor, /);
  await fillField('How are you connected?', note);
}

async function sendClaim(app: TestApp, note: string) {
  await fillClaimForm(app, note);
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

test('"Done" returns to the screen before the claim search', async () => {
  await sendClaim(createMemberApp().app, 'I own it.');

  await pressControl('Done');

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('a club’s menu says that the claim just sent from it is open', async () => {
  const { app, club } = createMemberApp();
  await app.launch(`clubs/${club.id}`);
  await pressControl('More options');
  await pressControl('Claim this club');
  await fillField('How are you connected?', 'I own it.');
  await pressControl('Send claim');

  await pressControl('Done');
  await pressControl('More options');

  expect(await findButton('Your claim is awaiting review')).toBeOnTheScreen();
});

test('an open claim replaces the claim form', async () => {
  const { app, club, claimant } = createMemberApp();
  insertClaim(app.database, { club, claimant });
  await searchForClub(app, 'tres');

  await pressControl(/^Tresor, /);

  expect(await findHeading('Your claim is awaiting review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send claim' })).toBeNull();
});

test('a second claim shows the refusal when the first came from another device', async () => {
  const { app, club, claimant } = createMemberApp();
  await fillClaimForm(app, 'I own it.');
  insertClaim(app.database, { club, claimant });

  await pressControl('Send claim');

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

test('a claim approved while Your submissions is open leads to the console', async () => {
  const { app, club, claimant } = createMemberApp();
  await openSettings(app);
  await pressControl('Your submissions');
  await screen.findByText('Know a club we don’t?');
  insertClaim(app.database, { club, claimant, status: 'approved' });
  claimant.managedClubIds = [club.id];

  await pressControl('Claims', 'radio');
  await pressControl('Manage club');

  expect(await findButton('New party')).toBeOnTheScreen();
});

test('the approved claim of a removed manager does not lead to the console', async () => {
  const { app, club, claimant } = createMemberApp();
  insertClaim(app.database, { club, claimant, status: 'approved' });
  await openSettings(app);
  await pressControl('Your submissions');

  await pressControl('Claims', 'radio');

  await screen.findByText('Approved');
  expect(screen.queryByRole('button', { name: 'Manage club' })).toBeNull();
});

test('Your submissions shows a decision when it comes back into view', async () => {
  const { app, club, claimant } = createMemberApp();
  const claim = insertClaim(app.database, { club, claimant });
  await app.launch('profile');
  await pressControl('Your submissions, 1 awaiting review');
  await pressControl(/^Tresor, /);
  claim.status = 'rejected';

  await pressControl('Back');

  expect(await screen.findByText('Not approved')).toBeOnTheScreen();
});

describe('Profile', () => {
  test('counts the clubs and claims that await review', async () => {
    const { app, club, claimant } = createMemberApp();
    insertClaim(app.database, { club, claimant });
    insertClub(app.database, { status: 'pending', createdBy: claimant.id });

    await app.launch('profile');

    expect(await findButton('Your submissions, 2 awaiting review')).toBeOnTheScreen();
  });

  test('shows an approval when it comes back into view', async () => {
    const { app, club, claimant } = createMemberApp();
    const claim = insertClaim(app.database, { club, claimant });
    await app.launch('profile');
    await screen.findByText('1 awaiting review');
    await pressControl('Feed', 'tab');
    claim.status = 'approved';
    claimant.managedClubIds = [club.id];

    await pressControl('Profile', 'tab');

    expect(await findButton('Manager console, 1 club')).toBeOnTheScreen();
    expect(screen.queryByText('Your submissions')).toBeNull();
  });
});
