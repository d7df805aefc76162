import * as ImagePicker from 'expo-image-picker';

import type { ImagePickerService, PickImageResult } from '../types';

function convertResult({ assets }: ImagePicker.ImagePickerResult): PickImageResult {
  const uri = assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'cancelled' };
}

export const imagePicker: ImagePickerService = {
  async pickImage(origin, options) {
    const pickerOptions: ImagePicker.ImagePickerOptions = {
      mediaTypes: ['images'],
      allowsEditing: options?.cropToSquare ?? false,
      aspect: [1, 1],
    };
    // The system's photo picker runs outside the app and needs no permission.
    if (origin === 'library') {
      return convertResult(await ImagePicker.launchImageLibraryAsync(pickerOptions));
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: 'permissionDenied' };
    }
    return convertResult(await ImagePicker.launchCameraAsync(pickerOptions));
  },

  async getPendingImageUri() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
