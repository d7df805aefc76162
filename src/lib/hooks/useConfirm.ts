import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ConfirmOptions } from '@/lib/services/types';

import { checkOnline } from './useWrite';

type Question = Pick<ConfirmOptions, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmOptions>;

/** Returns a function that asks in the system's dialog. A question is destructive by default. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useTranslation();

  return (question) =>
    dialogs.confirm({ cancelLabel: t('actions.cancel'), isDestructive: true, ...question });
}

/** As `useConfirm`, for a question that leads to a write. Offline it shows the toast instead. */
export function useConfirmWrite(): (question: Question) => Promise<boolean> {
  const confirm = useConfirm();
  return async (question) => checkOnline() && confirm(question);
}

/** Returns a function that explains a refused permission, and opens the system settings on request. */
export function useOfferSettings() {
  const { links } = useServices();
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async (text: Pick<Question, 'title' | 'message' | 'cancelLabel'>): Promise<void> => {
    if (await confirm({ ...text, confirmLabel: t('actions.openSettings'), isDestructive: false })) {
      await links.openSettings();
    }
  };
}
