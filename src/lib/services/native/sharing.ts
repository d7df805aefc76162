import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../types';
import { getExportDirectory } from './files';

export const sharing: SharingService = {
  async shareText(message) {
    // Android reports `sharedAction` as soon as its chooser opens; only iOS reports a dismissal.
    const { action } = await Share.share({ message });
    return action === Share.sharedAction;
  },

  async shareJsonFile(fileName, content) {
    // It stays until the session ends: on Android the receiver can read it after the sheet closes.
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
