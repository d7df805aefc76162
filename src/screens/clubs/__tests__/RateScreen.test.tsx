import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import type { Rating } from '@/lib/api/schema';
import { insertRating, insertUser, removeRating } from '@dev/fake-api/factories';
import { fillField, findButton, pressControl, signInWithPassword } from '@dev/testing/testApp';

import { createClubTestApp, findGroup } from './clubTestApp';

const CREDENTIALS = { email: 'mara@example.com', password: 'correct horse' };

async function openRatingForm(ownRating?: Partial<Rating>) {
  const app = createClubTestApp();
  const author = app.signInAsMember(CREDENTIALS);
  if (ownRating) {
    insertRating(app.database, { clubId: app.club.id, author, ...ownRating });
  }
  await app.launchOnClub();
  await pressControl(ownRating ? 'Edit rating' : 'Rate');
  await screen.findByRole('adjustable', { name: 'Your rating' });
  return app;
}

function addStars(starCount: number) {
  for (let index = 0; index < starCount; index += 1) {
    fireEvent(screen.getByRole('adjustable', { name: 'Your rating' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
}

async function submitRating(addedStarCount: number, text = '') {
  addStars(addedStarCount);
  await fillField('Your night', text);
  await pressControl('Save');
}

describe('a first rating', () => {
  test('announces its points', async () => {
    await openRatingForm();

    expect(await screen.findByText('+10 points')).toBeOnTheScreen();
  });

  test('stores every answer', async () => {
    const { database } = await openRatingForm();
    await pressControl('Elegant', 'radio');
    await pressControl('Techno', 'checkbox');

    await submitRating(4, 'DJ Hell played.');
    await findButton('Edit rating');

    expect(database.ratings).toMatchObject([
      { stars: 4, dressCodeSeen: 'elegant', genresHeard: ['techno'], text: 'DJ Hell played.' },
    ]);
  });

  test('returns to Club detail with the new average', async () => {
    await openRatingForm();

    await submitRating(4);

    expect(await findButton('Rated 4.0, 1 rating')).toBeOnTheScreen();
  });

  test('shows the points toast', async () => {
    await openRatingForm();

    await submitRating(4);

    expect(await screen.findByRole('alert', { name: '+10 points' })).toBeOnTheScreen();
  });
});

describe('a rating after the deletion of a removed one', () => {
  async function openFormAfterRemoval() {
    const app = createClubTestApp();
    const author = app.signInAsMember();
    removeRating(app.database, insertRating(app.database, { clubId: app.club.id, author }));
    app.database.ratings = [];
    await app.launchOnClub();
    await pressControl('Rate');
    await screen.findByRole('adjustable', { name: 'Your rating' });
  }

  test('announces no points', async () => {
    await openFormAfterRemoval();

    expect(screen.queryByText(/^\+\d+ points/)).not.toBeOnTheScreen();
  });

  test('says that it stays hidden', async () => {
    await openFormAfterRemoval();

    expect(screen.getByText(/stays hidden and earns no points/)).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test.each([
    ['no stars', 0, '', 'Choose 1 to 5 stars.'],
    ['1,001 characters', 3, 'x'.repeat(1001), 'Use at most 1,000 characters.'],
    ['swearing', 3, 'Fuck this queue', 'Keep it friendly: please leave out the swearing.'],
  ])('refuses %s', async (_name, starCount, text, expected) => {
    await openRatingForm();

    await submitRating(starCount, text);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('refuses a fourth genre', async () => {
    await openRatingForm({ genresHeard: ['techno', 'house', 'disco'] });

    await pressControl('Trance', 'checkbox');

    expect(await screen.findByText('You can pick up to 3 genres.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Trance' })).not.toBeChecked();
  });

  test('clears the dress code on a second tap', async () => {
    await openRatingForm({ dressCodeSeen: 'casual' });

    await pressControl('Casual', 'radio');

    expect(await screen.findByRole('radio', { name: 'Casual' })).not.toBeChecked();
  });

  test('keeps the text when the connection is lost', async () => {
    const { setConnected } = await openRatingForm();
    await setConnected(false);

    await submitRating(4, 'Great sound.');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your night')).toHaveDisplayValue('Great sound.');
  });

  test('keeps the text when the session expires', async () => {
    const { database } = await openRatingForm();
    database.userIdsByToken.clear();

    await submitRating(4, 'Great sound.');
    await signInWithPassword(CREDENTIALS);

    expect(await screen.findByLabelText('Your night')).toHaveDisplayValue('Great sound.');
  });

  test('closes without a question when another account signs in', async () => {
    const { database, services } = await openRatingForm();
    const otherCredentials = { ...CREDENTIALS, email: 'jonas@example.com' };
    insertUser(database, otherCredentials);
    database.userIdsByToken.clear();
    await submitRating(4, 'Great sound.');

    await signInWithPassword(otherCredentials);

    await findButton('Navigate');
    expect(screen.queryByLabelText('Your night', { includeHiddenElements: true })).toBeNull();
    expect(services.dialogs.confirm).not.toHaveBeenCalled();
  });

  test('shows the server’s message beside its field', async () => {
    const { services } = await openRatingForm();
    jest
      .spyOn(services.api.ratings, 'saveRating')
      .mockRejectedValue(new ApiError('invalid', 'Check your input.', { text: 'Not that word.' }));

    await submitRating(4);

    expect(await screen.findByText('Not that word.')).toBeOnTheScreen();
  });

  test('stays open when the user declines to discard it', async () => {
    const { services } = await openRatingForm();
    const confirm = jest.spyOn(services.dialogs, 'confirm').mockResolvedValue(false);
    addStars(3);

    await pressControl('Close');

    await waitFor(() => expect(confirm).toHaveBeenCalled());
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 3 });
  });
});

describe('an existing rating', () => {
  test('opens pre-filled', async () => {
    await openRatingForm({ stars: 2, dressCodeSeen: 'themed', genresHeard: ['pop'], text: 'Hot.' });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 2 });
    expect(screen.getByRole('radio', { name: 'Themed' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Pop' })).toBeChecked();
    expect(screen.getByLabelText('Your night')).toHaveDisplayValue('Hot.');
  });

  test('has its genre first in the row', async () => {
    await openRatingForm({ genresHeard: ['pop'] });

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Pop');
  });

  test('opens pre-filled straight after a guest signs in', async () => {
    const { database, club, launchOnClub } = createClubTestApp();
    const author = insertUser(database, CREDENTIALS);
    insertRating(database, { clubId: club.id, author, text: 'Hot.' });
    await launchOnClub();

    await pressControl('Rate');
    await signInWithPassword(CREDENTIALS);

    expect(await screen.findByLabelText('Your night')).toHaveDisplayValue('Hot.');
  });

  test('announces no points', async () => {
    await openRatingForm({});

    expect(screen.queryByText('+10 points')).not.toBeOnTheScreen();
  });

  test('changes the average without adding a rating', async () => {
    await openRatingForm({ stars: 3 });

    await submitRating(2);

    expect(await findButton('Rated 5.0, 1 rating')).toBeOnTheScreen();
  });

  test('is removed by Delete', async () => {
    await openRatingForm({});

    await pressControl('Delete');

    expect(await findGroup('Not rated yet')).toBeOnTheScreen();
  });

  test('stays when the deletion is declined', async () => {
    const { services, database } = await openRatingForm({});
    const confirm = jest.spyOn(services.dialogs, 'confirm').mockResolvedValue(false);

    await pressControl('Delete');

    await waitFor(() => expect(confirm).toHaveBeenCalled());
    expect(database.ratings).toHaveLength(1);
  });
});
