import type { SharingService } from '@/lib/services/types';

import { showSystemDialog } from './systemDialog';

const SHARED_TEXT_KEY = 'preview.sharedText';

export const sharing: SharingService = {
  async shareText(message) {
    const isShared = await showSystemDialog({
      layout: 'sheet',
      title: 'Share',
      message,
      buttons: [
        { label: 'Send', value: true, variant: 'preferred' },
        { label: 'Cancel', value: false },
      ],
    });
    if (isShared) {
      localStorage.setItem(SHARED_TEXT_KEY, message);
    }
    return isShared ?? false;
  },

  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
