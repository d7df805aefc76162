import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../types';

export const sharing: SharingService = {
  async shareText(message) {
    // Android reports `sharedAction` as soon as its chooser opens; only iOS reports a dismissal.
    const { action } = await Share.share({ message });
    return action === Share.sharedAction;
  },

  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
