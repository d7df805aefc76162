import { useTranslation } from 'react-i18next';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useSession } from '@/contexts/SessionContext';
import type { Photo, Rating, ReportTargetType } from '@/lib/api/schema';
import { useBlockUser } from '@/lib/hooks/account/useBlocks';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';

/** The menu of another member's rating or photo: report it, or report or block its author. */
export function useReaderActions(
  contentType: 'rating' | 'photo',
  { id, author }: Rating | Photo,
): (SheetAction | false)[] {
  const { t } = useTranslation('reports');
  const { isSignedIn } = useSession();
  const { performAction } = useMemberActions();
  const blockUser = useBlockUser();
  const name = author.displayName;

  function openReport(targetType: ReportTargetType, targetId: string) {
    performAction({ type: 'report', target: { targetType, targetId, name } });
  }

  return [
    { label: t(`menu.${contentType}`), icon: FlagIcon, onPress: () => openReport(contentType, id) },
    {
      label: t('menu.user', { name }),
      icon: UserIcon,
      onPress: () => openReport('user', author.id),
    },
    isSignedIn && {
      label: t('menu.block', { name }),
      icon: NoSymbolIcon,
      isDestructive: true,
      onPress: () => blockUser(author),
    },
  ];
}
