import type { DialogService } from '@/lib/services/types';

import { showSystemDialog } from './systemDialog';

export const dialogs: DialogService = {
  async confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    const isConfirmed = await showSystemDialog({
      layout: 'alert',
      title,
      message,
      buttons: [
        { label: cancelLabel, value: false },
        { label: confirmLabel, value: true, variant: isDestructive ? 'destructive' : 'preferred' },
      ],
    });
    return isConfirmed ?? false;
  },
};
