import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { createInvalidFieldError } from '@dev/fake-api/context';
import type { StoredUser } from '@dev/fake-api/database';
import { mockImageManipulator } from '@dev/testing/imageManipulator';
import { stallRequest } from '@dev/testing/requests';
import { fillField, findButton, findHeading, pressControl } from '@dev/testing/testApp';

import { createProfileApp } from './profileTestApp';

async function openForm(userFields?: Partial<StoredUser>) {
  const app = createProfileApp(userFields);
  mockImageManipulator();
  await app.openFromProfile('Edit profile');
  return app;
}

async function pickPicture(buttonName: string) {
  await pressControl(buttonName);
  await findButton('Remove picture');
}

async function saveForm() {
  await pressControl('Save');
  await screen.findByText('Profile saved');
}

test('a new name is trimmed and shown on the profile', async () => {
  const { user } = await openForm();
  await fillField('Display name', '  Mara K. ');

  await saveForm();

  expect(await findHeading('Mara K.')).toBeOnTheScreen();
  expect(user.displayName).toBe('Mara K.');
});

test('a name that is too short is not sent', async () => {
  const { user } = await openForm();
  await fillField('Display name', 'M ');

  await pressControl('Save');

  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
  expect(user.displayName).toBe('Mara');
});

test('a name that the server refuses stays in the form, with the reason', async () => {
  const { services } = await openForm();
  jest
    .spyOn(services.api.users, 'updateUser')
    .mockRejectedValue(createInvalidFieldError('displayName', 'Choose another name.'));
  await fillField('Display name', 'Moderator');

  await pressControl('Save');

  expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Moderator')).toBeOnTheScreen();
});

test.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('"%s" saves a square picture', async (buttonName, expectedOrigin) => {
  const { user, services } = await openForm();
  await pickPicture(buttonName);

  await saveForm();

  expect(services.imagePicker.pickImage).toHaveBeenCalledWith(expectedOrigin, {
    cropToSquare: true,
  });
  expect(user.photoUrl).toBeDefined();
});

test('changing only the name keeps the picture', async () => {
  const photoUrl = 'https://api.example.com/pictures/1';
  const { user } = await openForm({ photoUrl });
  await fillField('Display name', 'Mara K.');

  await saveForm();

  expect(user.photoUrl).toBe(photoUrl);
});

test('the picture can be removed', async () => {
  const { user } = await openForm({ photoUrl: 'https://api.example.com/pictures/1' });
  await pressControl('Remove picture');

  await saveForm();

  expect(user.photoUrl).toBeUndefined();
});

test('a failed upload keeps the picture for another attempt', async () => {
  const { user, services } = await openForm();
  jest
    .spyOn(services.api.users, 'savePicture')
    .mockRejectedValueOnce(new ApiError('internal', 'That didn’t upload.'));
  await pickPicture('Choose from library');
  await pressControl('Save');
  await screen.findByText('That didn’t upload.');

  await saveForm();

  expect(user.photoUrl).toBeDefined();
});

test('closing with unsaved changes asks first', async () => {
  const { services } = await openForm();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);
  await pickPicture('Choose from library');

  await pressControl('Close');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Discard your changes?' }),
  );
  expect(await findButton('Remove picture')).toBeOnTheScreen();
});

test('the form reopens with its picture and name after Android destroyed the activity', async () => {
  const { user, services, launch } = await openForm();
  await fillField('Display name', 'Mara K.');
  jest.mocked(services.imagePicker.pickImage).mockImplementation(stallRequest);
  await pressControl('Take a photo');
  await screen.unmountAsync();
  jest.spyOn(services.imagePicker, 'getPendingImageUri').mockResolvedValue('file:///camera.jpg');

  await launch();
  await findButton('Remove picture');
  await saveForm();

  expect(await findHeading('Mara K.')).toBeOnTheScreen();
  expect(user.photoUrl).toBeDefined();
});
