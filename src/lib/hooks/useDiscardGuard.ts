import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Asks before a screen with unsaved input closes. Call `allowLeaving` once the input is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      // A reset removes a form only when another account has signed in.
      data.action.type === 'RESET' ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
