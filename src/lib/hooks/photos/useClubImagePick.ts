import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ImageOrigin } from '@/lib/services/types';
import { createPersistedStore } from '@/lib/stores/createPersistedStore';

import { usePickImage } from './usePickImage';

interface OpenPick {
  clubId: string;
  caption: string;
  /** The picker's result, set at the launch after an interruption. */
  recoveredUri?: string;
}

/** Android can destroy the activity behind the picker, so the form is stored while it is open. */
const openPickStore = createPersistedStore<{ pick: OpenPick | null }>(
  'openPick',
  { pick: null },
  'account',
);

/** Reopens Add photo with the image that was picked while the app was destroyed. Mount it once. */
export function useInterruptedPickRecovery(): void {
  const navigation = useNavigation();
  const { imagePicker, crashReporter } = useServices();

  useEffect(() => {
    const { pick } = openPickStore.getState();
    if (!pick) {
      return;
    }
    imagePicker.getPendingImageUri().then((recoveredUri) => {
      openPickStore.setState({ pick: recoveredUri ? { ...pick, recoveredUri } : null });
      if (recoveredUri) {
        navigation.navigate('ClubDetail', { clubId: pick.clubId });
        navigation.navigate('AddPhoto', { clubId: pick.clubId });
      }
    }, crashReporter.reportError);
  }, [navigation, imagePicker, crashReporter]);
}

/** The image of the Add photo form. Each one gets the id that its draft will have. */
export function useClubImagePick(clubId: string) {
  const { pickImage, prepareImage, isPreparing } = usePickImage();
  const [image, setImage] = useState<{ draftId: string; uri: string }>();
  const [interruptedPick] = useState(() => openPickStore.getState().pick);

  function finishPick(uri: string | null) {
    openPickStore.setState({ pick: null });
    if (uri !== null) {
      setImage({ draftId: randomUUID(), uri });
    }
  }

  async function startPick(origin: ImageOrigin, caption: string) {
    await openPickStore.setState({ pick: { clubId, caption } });
    finishPick(await pickImage(origin));
  }

  const restoreImage = useEffectEvent((uri: string) => prepareImage(uri).then(finishPick));

  useEffect(() => {
    if (interruptedPick?.recoveredUri) {
      void restoreImage(interruptedPick.recoveredUri);
    }
  }, [interruptedPick]);

  return { image, isPreparing, startPick, initialCaption: interruptedPick?.caption ?? '' };
}
