import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useConfirm, useOfferSettings } from '@/lib/hooks/useConfirm';
import { useWrite } from '@/lib/hooks/useWrite';
import { setCachedUser } from '@/lib/query/cachedUser';
import { useRecordingStore } from '@/lib/stores/recordingStore';

interface BackgroundLocationToggle {
  isAvailable: boolean;
  isEnabled: boolean;
  isChanging: boolean;
  setEnabled: (value: boolean) => void;
}

/** Changes `user.bgLocation`. `useBackgroundLocationSync` then starts or stops the updates. */
export function useBackgroundLocationToggle(): BackgroundLocationToggle {
  const { api, backgroundLocation } = useServices();
  const { t } = useTranslation('background');
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const offerSettings = useOfferSettings();
  const isRecordingDevice = useRecordingStore((state) => state.isRecordingDevice);

  /** Google Play requires the disclosure to precede the system's prompt. */
  async function requestConsent(): Promise<boolean> {
    const hasAgreed = await confirm({
      title: t('disclosure.title'),
      message: t('disclosure.message'),
      confirmLabel: t('disclosure.confirm'),
      cancelLabel: t('cancel'),
      isDestructive: false,
    });
    if (!hasAgreed) {
      return false;
    }
    const isGranted = await backgroundLocation.requestPermission();
    if (!isGranted) {
      await offerSettings({
        title: t('refused.title'),
        message: t('refused.message'),
        cancelLabel: t('cancel'),
      });
    }
    return isGranted;
  }

  const { mutate, isPending } = useWrite({
    async write(bgLocation: boolean) {
      if (!bgLocation || (await requestConsent())) {
        await setCachedUser(queryClient, await api.users.updateUser({ bgLocation }));
        useRecordingStore.setState({ isRecordingDevice: bgLocation });
      }
    },
  });

  return {
    isAvailable: backgroundLocation.isAvailable,
    isEnabled: isRecordingDevice && user?.bgLocation === true,
    isChanging: isPending,
    setEnabled: (value) => mutate(value),
  };
}
