import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuestPrompt } from '@/components/auth/GuestPrompt';
import { FeedList } from '@/components/feed/FeedList';
import { FollowSuggestions } from '@/components/feed/FollowSuggestions';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabTitle } from '@/components/layout/TabTitle';
import { useTabScroll } from '@/components/navigation/useTabScroll';
import { BlockedRemindersNotice } from '@/components/reminders/BlockedRemindersNotice';
import { RadioChips } from '@/components/ui/RadioChips';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useLiveClubs } from '@/lib/hooks/useLiveUpdates';

const FEED_FILTERS = ['all', 'party', 'promotion'] as const;

export function FeedScreen() {
  const { isSignedIn } = useSession();

  return <Screen>{isSignedIn ? <MemberFeed /> : <GuestFeed />}</Screen>;
}

function MemberFeed() {
  const { t } = useTranslation('feed');
  const [filter, setFilter] = useState<(typeof FEED_FILTERS)[number]>('all');
  const followedClubIds = useCurrentUser()?.followedClubIds;
  const hasNoFollows = followedClubIds?.length === 0;
  useLiveClubs(followedClubIds ?? []);

  return (
    <FeedList
      kind={filter === 'all' ? undefined : filter}
      header={
        <View>
          <TabTitle
            title={t('title')}
            subtitle={t('subtitle', { count: followedClubIds?.length ?? 0 })}
          />
          {!hasNoFollows && (
            <RadioChips
              options={FEED_FILTERS}
              value={filter}
              accessibilityLabel={t('filterLabel')}
              getLabel={(option) => t(`filters.${option}`)}
              onChange={setFilter}
            />
          )}
          <BlockedRemindersNotice />
        </View>
      }
    />
  );
}

function GuestFeed() {
  const { t } = useTranslation('feed');
  const scrollProps = useTabScroll();

  return (
    <ScrollContent {...scrollProps} contentContainerStyle={styles.guestContent}>
      <TabTitle title={t('title')} subtitle={t('subtitle', { count: 0 })} />
      <GuestPrompt title={t('guest.title')} message={t('guest.message')} />
      <FollowSuggestions />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  guestContent: { gap: spacing.sm, paddingTop: 0 },
});
