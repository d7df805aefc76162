import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import type { ClaimList, ReportTargetType } from '@/lib/api/schema';
import {
  getTimestamp,
  insertClub,
  insertPhoto,
  insertRating,
  insertUser,
} from '@dev/fake-api/factories';
import { insertClaim } from '@dev/testing/catalogue';
import { createDeferred } from '@dev/testing/requests';
import {
  createTestApp,
  fillField,
  findButton,
  pressControl,
  type TestApp,
} from '@dev/testing/testApp';

function createModeratorApp() {
  const app = createTestApp();
  const moderator = app.signInAsMember({ role: 'moderator' });
  const member = insertUser(app.database, { displayName: 'Kevin' });
  const club = insertClub(app.database, { name: 'Tresor Berlin' });
  const pendingClub = insertClub(app.database, {
    name: 'Tresor',
    status: 'pending',
    createdBy: member.id,
  });
  return { app, moderator, member, club, pendingClub };
}

function insertReport({ database }: TestApp, targetType: ReportTargetType, targetId: string) {
  database.reports.push({
    id: database.createId(),
    targetType,
    targetId,
    reporterId: insertUser(database).id,
    reason: 'Spam',
    status: 'open',
    createdAt: getTimestamp(),
  });
}

async function openQueue(app: TestApp, name = /^Clubs/) {
  await app.launch('profile');
  await pressControl(/^Moderation queue/);
  await pressControl(name, 'radio');
}

test('the first queue with an item opens', async () => {
  const { app, pendingClub, member } = createModeratorApp();
  pendingClub.status = 'approved';
  insertReport(app, 'user', member.id);
  await app.launch('profile');

  await pressControl(/^Moderation queue, 1 /);

  expect(await screen.findByRole('radio', { name: /^Reports/ })).toBeChecked();
});

describe('clubs', () => {
  test('a card shows the position', async () => {
    await openQueue(createModeratorApp().app);

    expect(await screen.findByLabelText('Map showing the club’s position')).toBeOnTheScreen();
  });

  test('deciding the last one loads a club that arrived meanwhile', async () => {
    const { app, member } = createModeratorApp();
    await openQueue(app);
    await findButton('Approve club');
    insertClub(app.database, { name: 'Lichthof', status: 'pending', createdBy: member.id });

    await pressControl('Approve club');

    expect(await screen.findByText('Lichthof')).toBeOnTheScreen();
  });

  test('a card shows the duplicate candidates', async () => {
    await openQueue(createModeratorApp().app);

    expect(await findButton(/^Tresor Berlin, .* away/)).toBeOnTheScreen();
  });

  test('an approved club leaves the queue and its count', async () => {
    const { app, pendingClub } = createModeratorApp();
    await openQueue(app, /^Clubs · 1/);

    await pressControl('Approve club');

    expect(await screen.findByRole('radio', { name: 'Clubs · 0' })).toBeOnTheScreen();
    expect(screen.getByText('All clear')).toBeOnTheScreen();
    expect(pendingClub.status).toBe('approved');
  });

  test('a rejection needs a reason', async () => {
    await openQueue(createModeratorApp().app);
    await pressControl('Reject club');

    await pressControl('Reject club');

    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  });

  test('picking common reasons keeps the typed words', async () => {
    const { app, pendingClub } = createModeratorApp();
    await openQueue(app);
    await pressControl('Reject club');

    await fillField('Your reason', 'It’s a bakery.');
    await pressControl('This club has closed.', 'radio');
    await pressControl('This isn’t a nightclub.', 'radio');
    await pressControl('Reject club');

    await screen.findByText('All clear');
    expect(pendingClub.rejectionReason).toBe('This isn’t a nightclub. It’s a bakery.');
  });

  test('a conflict removes the card with a message', async () => {
    const { app, pendingClub } = createModeratorApp();
    await openQueue(app);
    await screen.findByText('Tresor');
    pendingClub.status = 'rejected';

    await pressControl('Approve club');

    expect(await screen.findByText('Someone else has already dealt with this.')).toBeOnTheScreen();
    expect(await screen.findByText('All clear')).toBeOnTheScreen();
  });

  test('a failed decision keeps the card', async () => {
    const { app } = createModeratorApp();
    jest
      .spyOn(app.services.api.moderation, 'approveClub')
      .mockRejectedValue(new ApiError('internal', 'Try again.'));
    await openQueue(app);

    await pressControl('Approve club');

    expect(await screen.findByText('Try again.')).toBeOnTheScreen();
    expect(screen.getByText('Tresor')).toBeOnTheScreen();
  });
});

describe('claims', () => {
  test('approving makes the claimant a manager', async () => {
    const { app, club, member } = createModeratorApp();
    insertClaim(app.database, { club, claimant: member });
    await openQueue(app, /^Claims/);

    await pressControl('Approve claim');

    await screen.findByText('Kevin now manages Tresor Berlin');
    expect(member.managedClubIds).toEqual([club.id]);
  });

  test('a card names the managers that its club already has', async () => {
    const { app, club, member } = createModeratorApp();
    insertUser(app.database, { displayName: 'Priya', managedClubIds: [club.id] });
    insertUser(app.database, { displayName: 'Tomasz', managedClubIds: [club.id] });
    insertClaim(app.database, { club, claimant: member });

    await openQueue(app, /^Claims/);

    expect(await screen.findByText('Already managed by Priya, Tomasz')).toBeOnTheScreen();
  });

  test('an approval names the new manager on the other claims of that club only', async () => {
    const { app, club, member } = createModeratorApp();
    const claimant = insertUser(app.database, { displayName: 'Priya' });
    insertClaim(app.database, { club, claimant: member });
    insertClaim(app.database, { club, claimant });
    insertClaim(app.database, { club: insertClub(app.database, { name: 'Prisma' }), claimant });
    await openQueue(app, /^Claims/);
    const approvedCard = within(await screen.findByLabelText('Kevin for Tresor Berlin'));

    fireEvent.press(approvedCard.getByRole('button', { name: 'Approve claim' }));

    const sameClubCard = within(await screen.findByLabelText('Priya for Tresor Berlin'));
    expect(await sameClubCard.findByText('Already managed by Kevin')).toBeOnTheScreen();
    const otherClubCard = within(screen.getByLabelText('Priya for Prisma'));
    expect(otherClubCard.queryByText(/^Already managed/)).toBeNull();
  });

  test('a manager who is removed leaves the card', async () => {
    const { app, club, member } = createModeratorApp();
    insertUser(app.database, { displayName: 'Priya', managedClubIds: [club.id] });
    insertClaim(app.database, { club, claimant: member });
    await openQueue(app, /^Claims/);
    await pressControl(/^Tresor Berlin, /);

    await pressControl('Remove Priya');
    await screen.findByText('Nobody manages this club');
    await pressControl('Back');

    await findButton('Approve claim');
    expect(screen.queryByText(/^Already managed/)).toBeNull();
  });

  test('a page that arrives after a decision does not bring the card back', async () => {
    const { app, club, member } = createModeratorApp();
    const firstClaim = insertClaim(app.database, { club, claimant: member, note: 'First page' });
    const remainingClaim = insertClaim(app.database, { club, claimant: member });
    const secondClaim = insertClaim(app.database, { club, claimant: member, note: 'Second page' });
    const secondPage = createDeferred<ClaimList>();
    jest
      .spyOn(app.services.api.moderation, 'listOpenClaims')
      .mockImplementation(async (cursor) =>
        cursor ? secondPage.promise : { items: [firstClaim, remainingClaim], nextCursor: '2' },
      );
    await openQueue(app, /^Claims/);
    const [firstButton] = await screen.findAllByRole('button', { name: 'Approve claim' });

    await act(async () => fireEvent.press(firstButton!));
    await screen.findByText(/now manages/);
    await act(async () => secondPage.resolve({ items: [secondClaim] }));

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
    expect(screen.queryByText('First page')).toBeNull();
  });
});

describe('reports', () => {
  async function openReportedRating() {
    const { app, club, member } = createModeratorApp();
    const rating = insertRating(app.database, {
      clubId: club.id,
      author: member,
      text: 'Buy tickets',
    });
    insertReport(app, 'rating', rating.id);
    await openQueue(app, /^Reports/);
    return { app, rating, member };
  }

  async function suspendAuthor() {
    await pressControl('Suspend Kevin');
    await pressControl('Fake ratings.', 'radio');
    await pressControl('Suspend member');
    await screen.findByText('Kevin is suspended');
  }

  test('a card shows the text, its reasons and its visibility', async () => {
    await openReportedRating();

    expect(await screen.findByText('Buy tickets')).toBeOnTheScreen();
    expect(screen.getByText('Spam')).toBeOnTheScreen();
    expect(screen.getByText('Still visible')).toBeOnTheScreen();
  });

  test('"Remove rating" hides the rating', async () => {
    const { rating } = await openReportedRating();

    await pressControl('Remove rating');

    await screen.findByText('Rating removed');
    expect(rating.hidden).toBe(true);
  });

  test('declining the confirmation leaves the report open', async () => {
    const { app } = await openReportedRating();
    jest.spyOn(app.services.dialogs, 'confirm').mockResolvedValue(false);

    await pressControl('Remove rating');

    expect(app.services.dialogs.confirm).toHaveBeenCalled();
    expect(app.database.reports[0]?.status).toBe('open');
  });

  test('the author can be suspended with a reason', async () => {
    const { member } = await openReportedRating();

    await suspendAuthor();

    expect(member.isSuspended).toBe(true);
  });

  test('"Suspended" replaces "Suspend" after a suspension', async () => {
    await openReportedRating();

    await suspendAuthor();

    expect(await screen.findByText('Suspended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Suspend Kevin' })).toBeNull();
  });

  test('"Suspend" returns after a reinstatement', async () => {
    await openReportedRating();
    await suspendAuthor();
    await screen.findByText('Suspended');

    await pressControl('Suspended members');
    await pressControl('Reinstate Kevin');
    await pressControl('Back');

    expect(await findButton('Suspend Kevin')).toBeOnTheScreen();
  });

  test('"Restore photo" shows a hidden photo again', async () => {
    const { app, club, member } = createModeratorApp();
    const photo = insertPhoto(app.database, { clubId: club.id, author: member, hidden: true });
    insertReport(app, 'photo', photo.id);
    await openQueue(app, /^Reports/);

    await pressControl('Restore photo');

    await screen.findByText('Photo restored');
    expect(photo.hidden).toBe(false);
  });

  test('a reported club leads to its moderation screen', async () => {
    const { app, club } = createModeratorApp();
    insertReport(app, 'club', club.id);
    await openQueue(app, /^Reports/);

    await pressControl('Edit or close club');

    expect(await findButton('Close permanently')).toBeOnTheScreen();
  });

  test('a card shows that its club has just been closed', async () => {
    const { app, club } = createModeratorApp();
    insertReport(app, 'club', club.id);
    await openQueue(app, /^Reports/);
    await pressControl('Edit or close club');

    await pressControl('Close permanently');
    await pressControl('Back');

    await findButton('Mark as fixed');
    expect(await screen.findByText('Permanently closed')).toBeOnTheScreen();
  });
});

test('a suspended member can be reinstated', async () => {
  const { app, member } = createModeratorApp();
  member.isSuspended = true;
  await openQueue(app);

  await pressControl('Suspended members');
  await pressControl('Reinstate Kevin');

  await screen.findByText('Nobody is suspended');
  expect(member.isSuspended).toBe(false);
});

test('a former moderator is led back to the map', async () => {
  const { app, moderator } = createModeratorApp();
  await app.launch('profile');
  await screen.findByText('Moderation queue');
  moderator.role = 'member';

  await pressControl(/^Moderation queue/);
  await pressControl('Back to the map');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
