import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { createDeferred, stallRequest } from '@dev/testing/requests';
import { findButton, findHeading, pressControl } from '@dev/testing/testApp';

import { createClubTestApp, findGroup } from './clubTestApp';

async function launchAsMember() {
  const app = createClubTestApp({ address: 'Köpenicker Straße 131' });
  const member = app.signInAsMember();
  await app.launchOnClub();
  return { ...app, member };
}

describe.each([
  {
    relation: 'favourites',
    countField: 'favCount',
    noun: 'favourite',
    offLabel: 'Add to favourites',
    onLabel: 'Remove from favourites',
  },
  {
    relation: 'follows',
    countField: 'followerCount',
    noun: 'follower',
    offLabel: 'Follow',
    onLabel: 'Following',
  },
] as const)('the $relation toggle', ({ relation, countField, noun, offLabel, onLabel }) => {
  test('responds before the server does', async () => {
    const { services } = await launchAsMember();
    jest.spyOn(services.api[relation], 'addClub').mockImplementation(stallRequest);

    await pressControl(offLabel);

    expect(await findButton(onLabel)).toBeOnTheScreen();
    expect(await findGroup(`1 ${noun}`)).toBeOnTheScreen();
  });

  test('rolls back when the server refuses', async () => {
    const { services } = await launchAsMember();
    jest
      .spyOn(services.api[relation], 'addClub')
      .mockRejectedValue(new ApiError('internal', 'Oops'));
    // A refetch would correct the count even without the rollback.
    jest.spyOn(services.api.clubs, 'getClub').mockImplementation(stallRequest);

    await pressControl(offLabel);
    await screen.findByText('Oops');

    expect(await findButton(offLabel)).toBeOnTheScreen();
    expect(await findGroup(`0 ${noun}s`)).toBeOnTheScreen();
  });

  test('ends on the last tap when the first request is slow', async () => {
    const { services, club } = await launchAsMember();
    const { addClub } = services.api[relation];
    const delivery = createDeferred();
    jest
      .spyOn(services.api[relation], 'addClub')
      .mockImplementation((clubId) => delivery.promise.then(() => addClub(clubId)));
    const removeClub = jest.spyOn(services.api[relation], 'removeClub');

    await pressControl(offLabel);
    await pressControl(onLabel);
    await act(async () => delivery.resolve());

    await waitFor(() => expect(removeClub).toHaveBeenCalled());
    expect(club[countField]).toBe(0);
    expect(await findButton(offLabel)).toBeOnTheScreen();
  });

  test('is refused offline and not replayed on reconnecting', async () => {
    const { club, setConnected } = await launchAsMember();
    await setConnected(false);

    await pressControl(offLabel);
    await screen.findByText('You are offline');
    club.name = 'Refetched';
    await setConnected(true);

    await findHeading('Refetched');
    expect(club[countField]).toBe(0);
  });
});

test('a first follow shows its points', async () => {
  await launchAsMember();

  await pressControl('Follow');

  expect(await screen.findByRole('alert', { name: '+2 points' })).toBeOnTheScreen();
});

test('a guest who taps a member action is sent to Sign-in', async () => {
  await createClubTestApp().launchOnClub();

  await pressControl('Follow');

  expect(await screen.findByText('Sign in to follow Kesselraum')).toBeOnTheScreen();
});

describe('Recommend', () => {
  test('shares the name and the address', async () => {
    const { services } = await launchAsMember();

    await pressControl('Recommend');
    await screen.findByRole('alert');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Kesselraum!\nKöpenicker Straße 131, Berlin'),
    );
  });

  test('shares a link to the club’s position', async () => {
    const { services, club } = await launchAsMember();

    await pressControl('Recommend');
    await screen.findByRole('alert');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`/maps/search/?api=1&query=${club.lat},${club.lng}`),
    );
  });

  test('earns points when sharing completes', async () => {
    await launchAsMember();

    await pressControl('Recommend');

    expect(await screen.findByRole('alert', { name: '+5 points' })).toBeOnTheScreen();
  });

  test('earns nothing when sharing is cancelled', async () => {
    const { services, member } = await launchAsMember();
    const shareText = jest.spyOn(services.sharing, 'shareText').mockResolvedValue(false);

    await pressControl('Recommend');

    await waitFor(() => expect(shareText).toHaveBeenCalled());
    expect(member.points).toBe(0);
  });
});

describe('the menu', () => {
  async function listMenuEntries() {
    await pressControl('More options');
    const entries = await screen.findAllByRole('button', { name: /Claim|Manage|Moderate|Report/ });
    return entries.map((entry) => entry.props.accessibilityLabel);
  }

  test('lets a member claim and report the club', async () => {
    await launchAsMember();

    expect(await listMenuEntries()).toEqual(['Claim this club', 'Report a problem']);
  });

  test('lets the club’s manager manage it', async () => {
    const app = createClubTestApp();
    app.signInAsMember({ role: 'manager', managedClubIds: [app.club.id] });
    await app.launchOnClub();

    expect(await listMenuEntries()).toEqual(['Manage club', 'Report a problem']);
  });

  test('does not let another club’s manager manage it', async () => {
    const app = createClubTestApp();
    app.signInAsMember({ role: 'manager', managedClubIds: [app.database.createId()] });
    await app.launchOnClub();

    expect(await listMenuEntries()).not.toContain('Manage club');
  });

  test('lets a moderator moderate the club', async () => {
    const app = createClubTestApp();
    app.signInAsMember({ role: 'moderator' });
    await app.launchOnClub();

    expect(await listMenuEntries()).toContain('Moderate');
  });
});
