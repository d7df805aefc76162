import { useTranslation } from 'react-i18next';
import UserMinusIcon from 'react-native-heroicons/outline/UserMinusIcon';

import { Screen } from '@/components/layout/Screen';
import { ModeratorGate } from '@/components/moderation/ModeratorGate';
import { Queues, QueueSkeleton } from '@/components/moderation/Queues';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';

export function ModerationQueueScreen({ navigation }: ScreenProps<'ModerationQueue'>) {
  const { t } = useTranslation('moderation');
  const isModerator = useCurrentUser()?.role === 'moderator';
  const suspensionsButton = (
    <IconButton
      icon={UserMinusIcon}
      accessibilityLabel={t('suspension.listTitle')}
      onPress={() => navigation.navigate('SuspendedUsers')}
    />
  );

  return (
    <Screen header={{ title: t('title'), trailing: isModerator && suspensionsButton }}>
      <ModeratorGate skeleton={<QueueSkeleton />}>
        <Queues />
      </ModeratorGate>
    </Screen>
  );
}
