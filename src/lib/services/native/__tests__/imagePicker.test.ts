import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from '../imagePicker';

jest.mock('expo-image-picker');

const mockedPicker = jest.mocked(ImagePicker);
const IMAGE_URI = 'file:///cache/image.heic';
const pickedResult: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: IMAGE_URI, width: 0, height: 0 }],
};

test('returns the image picked from the library', async () => {
  mockedPicker.launchImageLibraryAsync.mockResolvedValue(pickedResult);

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'picked', uri: IMAGE_URI });
});

test('reports a cancelled picker', async () => {
  mockedPicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

test('reports a refused camera permission', async () => {
  mockedPicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  } as ImagePicker.PermissionResponse);

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'permissionDenied' });
});

test('recovers the image that was picked while the activity was destroyed', async () => {
  mockedPicker.getPendingResultAsync.mockResolvedValue(pickedResult);

  expect(await imagePicker.getPendingImageUri()).toBe(IMAGE_URI);
});

test('treats a failed pending pick as no image', async () => {
  mockedPicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'failed' });

  expect(await imagePicker.getPendingImageUri()).toBeNull();
});
