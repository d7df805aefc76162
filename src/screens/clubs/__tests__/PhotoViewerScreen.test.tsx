import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import type { Photo } from '@/lib/api/schema';
import { getTimestamp, insertClub, insertPhoto, insertUser } from '@dev/fake-api/factories';
import { stallRequest } from '@dev/testing/requests';
import { createTestApp, findButton, findHeading, pressControl } from '@dev/testing/testApp';

/** Mara is signed in. `addPhoto` adds one by Aylin, unless its fields name another author. */
function createAppWithClub() {
  const app = createTestApp();
  const user = app.signInAsMember({ displayName: 'Mara' });
  const otherUser = insertUser(app.database, { displayName: 'Aylin' });
  const club = insertClub(app.database);

  return {
    ...app,
    user,
    otherUser,
    addPhoto: (fields: Partial<Photo> = {}) =>
      insertPhoto(app.database, { clubId: club.id, author: otherUser, ...fields }),
    openClub: () => app.launch(`clubs/${club.id}`),
  };
}

async function openNewestPhoto(app: ReturnType<typeof createAppWithClub>) {
  await app.openClub();
  await pressControl(/^Photo 1 of/);
  await screen.findByRole('adjustable', { name: 'Photos' });
}

test('the viewer shows the author, age and caption', async () => {
  const app = createAppWithClub();
  app.addPhoto({ caption: 'Main floor', createdAt: getTimestamp(-3.1) });

  await openNewestPhoto(app);

  expect(screen.getByText('Aylin')).toBeOnTheScreen();
  expect(screen.getByText(/3 hours ago$/)).toBeOnTheScreen();
  expect(screen.getByText('Main floor')).toBeOnTheScreen();
});

test('a screen reader pages by adjusting the counter', async () => {
  const app = createAppWithClub();
  app.addPhoto({ caption: 'Older' });
  app.addPhoto({ caption: 'Newer' });
  await openNewestPhoto(app);

  fireEvent(screen.getByRole('adjustable', { name: 'Photos' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

test('the next page loads near the end of the list', async () => {
  const app = createAppWithClub();
  const photo = app.addPhoto();
  jest
    .spyOn(app.services.api.photos, 'listClubPhotos')
    .mockImplementation(async (_, cursor) =>
      cursor ? { items: [{ ...photo, id: 'older' }] } : { items: [photo], nextCursor: 'page-2' },
    );

  await openNewestPhoto(app);

  expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
});

test('offline, the viewer shows the cached club’s photos', async () => {
  const app = createAppWithClub();
  app.addPhoto({ caption: 'Main floor' });
  await app.openClub();
  await findButton(/^Photo 1 of/);
  await app.setConnected(false);

  await pressControl(/^Photo 1 of/);

  expect(await screen.findByText('Main floor')).toBeOnTheScreen();
});

test('deleting an own photo shows the next one', async () => {
  const app = createAppWithClub();
  const olderPhoto = app.addPhoto({ caption: 'Older' });
  app.addPhoto({ author: app.user });
  await openNewestPhoto(app);

  await pressControl('Delete photo');

  expect(await screen.findByText('Older')).toBeOnTheScreen();
  expect(app.database.photos).toEqual([olderPhoto]);
});

test('deleting the only photo closes the viewer', async () => {
  const app = createAppWithClub();
  app.addPhoto({ author: app.user });
  await openNewestPhoto(app);

  await pressControl('Delete photo');

  expect(await findButton('Navigate')).toBeOnTheScreen();
});

test('a photo stays when its deletion is not confirmed', async () => {
  const app = createAppWithClub();
  app.addPhoto({ author: app.user });
  jest.mocked(app.services.dialogs.confirm).mockResolvedValue(false);
  await openNewestPhoto(app);

  await pressControl('Delete photo');

  await waitFor(() => expect(app.services.dialogs.confirm).toHaveBeenCalled());
  expect(app.database.photos).toHaveLength(1);
});

test('another member’s photo can be reported', async () => {
  const app = createAppWithClub();
  app.addPhoto();
  await openNewestPhoto(app);

  await pressControl('Photo options');
  await pressControl('Report this photo');

  expect(await findButton('Send report')).toBeOnTheScreen();
});

test('blocking the author removes their photos from the viewer', async () => {
  const app = createAppWithClub();
  app.addPhoto({ author: app.user, caption: 'By Mara' });
  app.addPhoto();
  await openNewestPhoto(app);

  await pressControl('Photo options');
  await pressControl('Block Aylin');

  expect(await screen.findByText('By Mara')).toBeOnTheScreen();
  expect(app.user.blockedUserIds).toEqual([app.otherUser.id]);
});

test('a hidden photo is labelled for its author', async () => {
  const app = createAppWithClub();
  app.addPhoto({ author: app.user, hidden: true });

  await openNewestPhoto(app);

  expect(screen.getByText(/^Hidden from other members/)).toBeOnTheScreen();
});

test('a hidden photo is requested with the session token', async () => {
  const app = createAppWithClub();
  const photo = app.addPhoto({ author: app.user, hidden: true });

  await openNewestPhoto(app);

  expect(screen.getByLabelText('Photo by Mara')).toHaveProp('source', [
    { uri: photo.url, headers: { Authorization: `Bearer ${app.device.token}` } },
  ]);
});

test('a public photo is requested without the session token', async () => {
  const app = createAppWithClub();
  const photo = app.addPhoto();

  await openNewestPhoto(app);

  expect(screen.getByLabelText('Photo by Aylin')).toHaveProp('source', [{ uri: photo.url }]);
});

describe('when the club no longer holds the open photo', () => {
  async function openDeletedPhoto(app = createAppWithClub()) {
    const { clubId } = app.addPhoto();
    await openNewestPhoto(app);
    app.database.photos = [];
    await act(async () => app.database.publish({ topic: 'photos', clubId }));
  }

  test('a skeleton shows while the list loads', async () => {
    const app = createAppWithClub();
    jest.spyOn(app.services.api.photos, 'listClubPhotos').mockImplementation(stallRequest);

    await openDeletedPhoto(app);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads the list after a failure', async () => {
    const app = createAppWithClub();
    const listClubPhotos = jest
      .spyOn(app.services.api.photos, 'listClubPhotos')
      .mockRejectedValue(new ApiError('internal', 'Try again.'));
    await openDeletedPhoto(app);
    await screen.findByText('Try again.');
    listClubPhotos.mockRestore();
    app.addPhoto({ caption: 'Main floor' });

    await pressControl('Retry');

    expect(await screen.findByText('Main floor')).toBeOnTheScreen();
  });
});

describe('a photo that was deleted just before the press', () => {
  async function pressDeletedPhoto() {
    const app = createAppWithClub();
    const { clubId } = app.addPhoto();
    await app.openClub();
    const slide = await findButton(/^Photo 1 of/);
    app.database.photos = [];
    // The cache changes at once, and Club detail renders it only when the timers advance.
    await act(async () => app.database.publish({ topic: 'photos', clubId }));
    await act(async () => fireEvent.press(slide));
  }

  test('is reported as gone', async () => {
    await pressDeletedPhoto();

    expect(await findHeading('This photo is gone')).toBeOnTheScreen();
  });

  test('leads back to the club', async () => {
    await pressDeletedPhoto();

    await pressControl('Go back');

    expect(await findButton('Navigate')).toBeOnTheScreen();
  });
});
