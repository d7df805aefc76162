import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { insertClub } from '@dev/fake-api/factories';
import { mockImageManipulator } from '@dev/testing/imageManipulator';
import { stallRequest } from '@dev/testing/requests';
import {
  createTestApp,
  fillField,
  findButton,
  findHeading,
  pressControl,
  type TestApp,
} from '@dev/testing/testApp';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const serverError = new ApiError('internal', 'Something went wrong on our side.');

async function openAddPhoto() {
  const { context } = mockImageManipulator();
  const app = createTestApp();
  app.signInAsMember({ displayName: 'Mara' });
  const club = insertClub(app.database, { name: 'Kesselraum' });
  await app.launch(`clubs/${club.id}`);
  await pressControl('Add photo');
  return { ...app, club, imageContext: context };
}

async function choosePhoto(caption = '') {
  await pressControl('Choose from library');
  await fillField('Caption (optional)', caption);
}

/** Makes the next upload stop at 40% until it is cancelled. */
function stallUpload({ services }: TestApp) {
  jest.spyOn(services.api.photos, 'uploadPhoto').mockImplementationOnce((_, options) => {
    options?.onProgress?.(0.4);
    return new Promise((_resolve, reject) =>
      options?.signal?.addEventListener('abort', () => reject(new ApiError('cancelled', ''))),
    );
  });
}

async function failUpload({ services }: TestApp) {
  jest.spyOn(services.api.photos, 'uploadPhoto').mockRejectedValueOnce(serverError);
  await choosePhoto('Main floor');
  await pressControl('Post photo');
  await screen.findByText(/saved as a draft/);
}

async function restartOnProfile(app: TestApp) {
  await screen.unmountAsync();
  await app.launch('profile');
  await findHeading('Photo drafts');
}

describe('the announced points', () => {
  test('are those of a photo', async () => {
    await openAddPhoto();
    await findButton('Choose from library');

    expect(screen.getByText('+5 points')).toBeOnTheScreen();
  });

  test('are left out for the fourth photo of the day', async () => {
    await openAddPhoto();

    for (const caption of ['First', 'Second', 'Third']) {
      await choosePhoto(caption);
      await pressControl('Post photo');
      await screen.findByRole('alert');
      await pressControl('Add photo');
    }
    await findButton('Choose from library');

    // The third photo's toast has the same text until it closes.
    await waitFor(() => expect(screen.queryByText(/^\+\d+ points/)).not.toBeOnTheScreen());
  });
});

describe('picking', () => {
  test('a refused camera offers the settings', async () => {
    const { services } = await openAddPhoto();
    jest.mocked(services.imagePicker.pickImage).mockResolvedValue({ status: 'permissionDenied' });

    await pressControl('Take a photo');

    await waitFor(() => expect(services.links.openSettings).toHaveBeenCalled());
  });

  test('a phone without a camera is pointed to the library', async () => {
    const { services } = await openAddPhoto();
    jest.mocked(services.imagePicker.pickImage).mockRejectedValue(new Error('no camera'));

    await pressControl('Take a photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/camera isn’t available/);
  });

  test('an unreadable file gets a message and leaves the earlier photo', async () => {
    const { imageContext } = await openAddPhoto();
    await choosePhoto();
    imageContext.renderAsync.mockRejectedValue(new Error('decoding failed'));

    await pressControl('Choose another photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t open that file/);
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('closing with a picked photo asks first', async () => {
    const { services } = await openAddPhoto();
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);
    await choosePhoto();

    await pressControl('Close');

    await waitFor(() => expect(services.dialogs.confirm).toHaveBeenCalled());
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('the form reopens with its photo and caption after Android destroyed the activity', async () => {
    const app = await openAddPhoto();
    const { imagePicker } = app.services;
    await choosePhoto('Main floor');
    jest.mocked(imagePicker.pickImage).mockImplementation(stallRequest);
    await pressControl('Take another photo');
    await screen.unmountAsync();
    jest.spyOn(imagePicker, 'getPendingImageUri').mockResolvedValue('file:///camera.jpg');

    await app.launch();

    expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption (optional)')).toHaveDisplayValue('Main floor');
  });
});

describe('posting', () => {
  test('a posted photo appears in the club’s carousel', async () => {
    const { database, club } = await openAddPhoto();
    await choosePhoto(' Main floor ');

    await pressControl('Post photo');

    expect(await findButton('Photo 1 of 1, by Mara')).toBeOnTheScreen();
    expect(database.photos).toMatchObject([{ clubId: club.id, caption: 'Main floor' }]);
  });

  test('a posted photo shows the points toast', async () => {
    await openAddPhoto();
    await choosePhoto();

    await pressControl('Post photo');

    expect(await screen.findByRole('alert')).toHaveTextContent('+5 points');
  });

  test('a caption of over 200 characters is refused', async () => {
    const { database } = await openAddPhoto();
    await choosePhoto('x'.repeat(201));

    await pressControl('Post photo');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 200 characters.');
    expect(database.photos).toEqual([]);
  });

  test('an upload shows its progress', async () => {
    stallUpload(await openAddPhoto());
    await choosePhoto();

    await pressControl('Post photo');

    expect(await screen.findByText('Uploading · 40%')).toBeOnTheScreen();
  });

  test('a cancelled upload can be retried', async () => {
    const app = await openAddPhoto();
    stallUpload(app);
    await choosePhoto();
    await pressControl('Post photo');

    await pressControl('Cancel upload');
    await pressControl('Retry');

    await waitFor(() => expect(app.database.photos).toHaveLength(1));
  });

  test('posting offline shows the toast and keeps a draft', async () => {
    const { database, device, setConnected } = await openAddPhoto();
    await choosePhoto();
    await setConnected(false);

    await pressControl('Post photo');

    expect(await screen.findByRole('alert')).toHaveTextContent('You are offline');
    expect(device.draftFileNames.size).toBe(1);
    expect(database.photos).toEqual([]);
  });
});

describe('drafts', () => {
  async function interruptUpload(app: TestApp) {
    stallUpload(app);
    await choosePhoto('Main floor');
    await pressControl('Post photo');
    await pressControl('Cancel upload');
    await screen.findByText(/saved as a draft/);
  }

  test('an interrupted upload is listed after a restart', async () => {
    const app = await openAddPhoto();
    await interruptUpload(app);

    await restartOnProfile(app);

    expect(screen.getByText('Main floor')).toBeOnTheScreen();
  });

  test('a restart does not retry an interrupted upload', async () => {
    const app = await openAddPhoto();
    await interruptUpload(app);

    await restartOnProfile(app);

    expect(app.services.api.photos.uploadPhoto).toHaveBeenCalledTimes(1);
  });

  test('a draft is stored before its upload ends', async () => {
    const app = await openAddPhoto();
    stallUpload(app);
    await choosePhoto();

    await pressControl('Post photo');

    await screen.findByText('Uploading · 40%');
    expect(app.device.draftFileNames.size).toBe(1);
  });

  test('Retry posts a draft and deletes its file', async () => {
    const app = await openAddPhoto();
    await failUpload(app);
    await restartOnProfile(app);

    await pressControl('Retry photo for Kesselraum');

    await waitFor(() => expect(app.device.draftFileNames.size).toBe(0));
    expect(app.database.photos).toMatchObject([{ caption: 'Main floor' }]);
  });

  test('a retry repeats the idempotency key of the first attempt', async () => {
    const app = await openAddPhoto();
    await failUpload(app);

    await pressControl('Retry');

    await waitFor(() => expect(app.database.photos).toHaveLength(1));
    const [firstKey, secondKey] = jest
      .mocked(app.services.api.photos.uploadPhoto)
      .mock.calls.map(([, options]) => options?.idempotencyKey);
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  test('Discard deletes a draft and its file', async () => {
    const app = await openAddPhoto();
    await failUpload(app);
    await restartOnProfile(app);

    await pressControl('Discard photo for Kesselraum');

    await waitFor(() => expect(app.device.draftFileNames.size).toBe(0));
    expect(screen.queryByRole('heading', { name: 'Photo drafts' })).toBeNull();
  });

  test('retrying a draft whose file is missing says so', async () => {
    const app = await openAddPhoto();
    await failUpload(app);
    app.device.draftFileNames.clear();
    await restartOnProfile(app);

    await pressControl('Retry photo for Kesselraum');

    expect(await screen.findByText(/no longer on your phone/)).toBeOnTheScreen();
  });
});
