import type { LinkService } from '@/lib/services/types';
import { buildGoogleMapsUrl } from '@/lib/utils/mapUrls';

import { resetPermissions } from './permissions';
import { showSystemDialog } from './systemDialog';

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const links: LinkService = {
  openUrl,
  openDirections: (destination) => openUrl(buildGoogleMapsUrl(destination)),

  async openSettings() {
    const shouldReset = await showSystemDialog({
      layout: 'alert',
      title: 'Settings',
      message:
        'A phone opens its settings for Nightpin here. In this preview, allow location from the address bar. Reset makes the other permissions ask again.',
      buttons: [
        { label: 'Reset', value: true },
        { label: 'Done', value: false, variant: 'preferred' },
      ],
    });
    if (shouldReset) {
      resetPermissions();
    }
    // Returning from the settings resumes the app. AppState derives that from this event.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
