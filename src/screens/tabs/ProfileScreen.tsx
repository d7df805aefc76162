import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GuestPrompt } from '@/components/auth/GuestPrompt';
import { BadgeShowcase } from '@/components/badges/BadgeShowcase';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabTitle } from '@/components/layout/TabTitle';
import { useTabScroll } from '@/components/navigation/useTabScroll';
import { EarningRules } from '@/components/points/EarningRules';
import { LevelList } from '@/components/points/LevelList';
import { MemberIdentity } from '@/components/profile/MemberIdentity';
import { MemberSections } from '@/components/profile/MemberSections';
import { ProfileGlow } from '@/components/profile/ProfileGlow';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { PROFILE_TAB_KEYS, useRefreshProfile } from '@/lib/hooks/account/useAccount';
import { useCurrentUserQuery } from '@/lib/hooks/account/useCurrentUser';
import { useRefetchOnFocus } from '@/lib/hooks/useRefetchOnFocus';

export function ProfileScreen() {
  const { isSignedIn } = useSession();

  return (
    <Screen backdrop={<ProfileGlow />}>{isSignedIn ? <MemberProfile /> : <GuestProfile />}</Screen>
  );
}

function MemberProfile() {
  const { t } = useTranslation('profile');
  const query = useCurrentUserQuery();
  const refreshControl = usePullToRefresh(useRefreshProfile());
  const scrollProps = useTabScroll();
  const user = query.data;
  useRefetchOnFocus(PROFILE_TAB_KEYS);

  return (
    <ScrollContent
      {...scrollProps}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <ProfileHeader>
        {user ? (
          <MemberIdentity user={user} />
        ) : (
          <TabTitle title={t('title')} subtitle={t('subtitle')} />
        )}
      </ProfileHeader>
      {user ? (
        <MemberSections user={user} />
      ) : (
        <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
      )}
    </ScrollContent>
  );
}

function GuestProfile() {
  const { t } = useTranslation('profile');
  const scrollProps = useTabScroll();

  return (
    <ScrollContent {...scrollProps} contentContainerStyle={styles.content}>
      <ProfileHeader>
        <TabTitle title={t('title')} subtitle={t('subtitle')} />
      </ProfileHeader>
      <GuestPrompt />
      <BadgeShowcase />
      <EarningRules title={t('rules.earning')} />
      <LevelList />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: 0 },
});
