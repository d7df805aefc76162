import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import { EmptyState } from '@/components/ui/EmptyState';
import type { EventKind } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';

import { FollowSuggestions } from './FollowSuggestions';

export function EmptyFeed({ kind }: { kind: EventKind | undefined }) {
  const { t } = useTranslation('feed');
  const hasNoFollows = useCurrentUser()?.followedClubIds.length === 0;

  return (
    <View>
      {hasNoFollows ? (
        <EmptyState
          isSection
          icon={BellIcon}
          title={t('noFollows.title')}
          message={t('noFollows.message')}
        />
      ) : (
        <EmptyState
          isSection
          icon={kind === 'promotion' ? TicketIcon : CalendarDaysIcon}
          title={t(`noEvents.${kind ?? 'all'}`)}
          message={t('noEvents.message')}
        />
      )}
      <FollowSuggestions />
    </View>
  );
}
