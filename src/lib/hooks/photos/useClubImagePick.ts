import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ImageOrigin } from '@/lib/services/types';
import { findInterruptedClubPick } from '@/lib/stores/openPickStore';

import { usePickImage } from './usePickImage';

/** The image of the Add photo form. Each one gets the id that its draft will have. */
export function useClubImagePick(clubId: string) {
  const [image, setImage] = useState<{ draftId: string; uri: string }>();
  const [interruptedPick] = useState(() => findInterruptedClubPick(clubId));
  const { pickImage, isPreparing } = usePickImage({
    cropToSquare: false,
    recoveredUri: interruptedPick?.recoveredUri,
    onPicked: (uri) => setImage({ draftId: randomUUID(), uri }),
  });

  function startPick(origin: ImageOrigin, caption: string) {
    return pickImage(origin, { clubId, caption });
  }

  return { image, isPreparing, startPick, initialCaption: interruptedPick?.caption ?? '' };
}
