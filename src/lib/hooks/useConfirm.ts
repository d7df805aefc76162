import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ConfirmOptions } from '@/lib/services/types';

type Question = Pick<ConfirmOptions, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmOptions>;

/** Returns a function that asks in the system's dialog. A question is destructive by default. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useTranslation();

  return (question) =>
    dialogs.confirm({ cancelLabel: t('actions.cancel'), isDestructive: true, ...question });
}
