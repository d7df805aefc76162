import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import type { Rating } from '@/lib/api/schema';
import { insertPhoto, insertRating, insertUser, removeRating } from '@dev/fake-api/factories';
import { findButton, findHeading, pressControl } from '@dev/testing/testApp';

import { createClubTestApp, findGroup } from './clubTestApp';

function createAppWithRating(fields: Partial<Rating> = {}) {
  const app = createClubTestApp();
  const author = insertUser(app.database, { displayName: 'Jonas' });
  const rating = insertRating(app.database, {
    clubId: app.club.id,
    author,
    text: 'Best sound in town.',
    ...fields,
  });
  return { ...app, rating };
}

function createAppWithOwnRating(fields: Partial<Rating> = {}) {
  const app = createClubTestApp();
  const rating = insertRating(app.database, {
    clubId: app.club.id,
    author: app.signInAsMember(),
    ...fields,
  });
  return { ...app, rating };
}

async function launchWithRemovedRating() {
  const { database, rating, launchOnClub } = createAppWithOwnRating();
  removeRating(database, rating);
  await launchOnClub();
  await findButton('Options for your rating');
}

async function blockJonas() {
  await pressControl('Options for Jonas’s rating');
  await pressControl('Block Jonas');
}

describe('the list', () => {
  test('shows what a member wrote, saw and heard', async () => {
    await createAppWithRating({
      dressCodeSeen: 'smart_casual',
      genresHeard: ['techno', 'drum_and_bass'],
    }).launchOnClub();

    expect(await screen.findByText('Best sound in town.')).toBeOnTheScreen();
    expect(screen.getByText('Dress code: Smart casual')).toBeOnTheScreen();
    expect(screen.getByText('Heard Techno, Drum & Bass')).toBeOnTheScreen();
  });

  test('starts with a histogram of the stars', async () => {
    const { database, club, launchOnClub } = createClubTestApp();
    [5, 5, 5, 1].forEach((stars) =>
      insertRating(database, { clubId: club.id, author: insertUser(database), stars }),
    );

    await launchOnClub();

    const fiveStarBar = screen.getByRole('progressbar', { name: '5 stars' });
    expect(fiveStarBar).toHaveAccessibilityValue({ now: 75 });
  });

  test('loads the next page at its end', async () => {
    const { services, rating, launchOnClub } = createAppWithRating();
    jest
      .spyOn(services.api.ratings, 'listClubRatings')
      .mockResolvedValueOnce({ items: [rating], nextCursor: 'page-2' })
      .mockResolvedValueOnce({ items: [{ ...rating, id: 'older', text: 'An older night.' }] });

    await launchOnClub();

    expect(await screen.findByText('An older night.')).toBeOnTheScreen();
  });

  test('can be retried when only the ratings fail to load', async () => {
    const { services, launchOnClub } = createAppWithRating();
    jest
      .spyOn(services.api.ratings, 'listClubRatings')
      .mockRejectedValueOnce(new ApiError('internal', 'Oops'));
    await launchOnClub();

    await pressControl('Retry');

    expect(await screen.findByText('Best sound in town.')).toBeOnTheScreen();
  });
});

describe('the author', () => {
  test('sees that the rating is hidden', async () => {
    await createAppWithOwnRating({ hidden: true }).launchOnClub();

    expect(
      await screen.findByText('Hidden after reports, until a moderator has reviewed it.'),
    ).toBeOnTheScreen();
  });

  test('sees that a moderator removed the rating', async () => {
    await launchWithRemovedRating();

    expect(screen.getByText(/^Removed by a moderator/)).toBeOnTheScreen();
  });

  test('of a removed rating is not asked for the first one', async () => {
    await launchWithRemovedRating();

    expect(screen.queryByText('No ratings yet')).not.toBeOnTheScreen();
    expect(screen.queryByText('Give the first rating')).not.toBeOnTheScreen();
  });

  test('edits the rating from its menu', async () => {
    await createAppWithOwnRating({ text: 'Long queue.' }).launchOnClub();

    await pressControl('Options for your rating');
    await pressControl('Edit your rating');

    expect(await screen.findByLabelText('Your night')).toHaveDisplayValue('Long queue.');
  });

  test('deletes the rating from its menu', async () => {
    await createAppWithOwnRating().launchOnClub();

    await pressControl('Options for your rating');
    await pressControl('Delete your rating');

    expect(await findGroup('Not rated yet')).toBeOnTheScreen();
  });

  test('cannot report or block themselves', async () => {
    await createAppWithOwnRating().launchOnClub();

    await pressControl('Options for your rating');
    await findHeading('Your rating');

    expect(screen.queryByRole('button', { name: /Report|Block/ })).not.toBeOnTheScreen();
  });
});

describe('blocking', () => {
  test('removes the user’s rating', async () => {
    const app = createAppWithRating();
    app.signInAsMember();
    await app.launchOnClub();

    await blockJonas();

    await waitFor(() => expect(screen.queryByText('Best sound in town.')).not.toBeOnTheScreen());
  });

  test('removes the user’s photos', async () => {
    const app = createAppWithRating();
    insertPhoto(app.database, { clubId: app.club.id, author: app.rating.author });
    app.signInAsMember();
    await app.launchOnClub();

    await blockJonas();

    expect(await findButton('Add the first photo')).toBeOnTheScreen();
  });

  test('does nothing when the confirmation is declined', async () => {
    const app = createAppWithRating();
    const member = app.signInAsMember();
    const confirm = jest.spyOn(app.services.dialogs, 'confirm').mockResolvedValue(false);
    await app.launchOnClub();

    await blockJonas();

    await waitFor(() => expect(confirm).toHaveBeenCalled());
    expect(member.blockedUserIds).toEqual([]);
  });

  test('is not offered to a guest', async () => {
    await createAppWithRating().launchOnClub();

    await pressControl('Options for Jonas’s rating');
    await findButton('Report Jonas');

    expect(screen.queryByRole('button', { name: 'Block Jonas' })).not.toBeOnTheScreen();
  });
});
