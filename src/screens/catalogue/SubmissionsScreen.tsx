import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccessGate } from '@/components/auth/AccessGate';
import { Screen } from '@/components/layout/Screen';
import {
  OwnClaimList,
  SubmissionsSkeleton,
  SubmittedClubList,
} from '@/components/submissions/SubmissionLists';
import { RadioChips } from '@/components/ui/RadioChips';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import type { SubmissionKind } from '@/lib/hooks/clubs/useSubmissions';
import type { ScreenProps } from '@/navigation/types';

const KINDS: SubmissionKind[] = ['clubs', 'claims'];

export function SubmissionsScreen({ navigation, route }: ScreenProps<'Submissions'>) {
  const kind = route.params?.kind ?? 'clubs';
  const { t } = useTranslation('claims');

  return (
    <Screen header={{ title: t('submissions.title') }}>
      <AccessGate skeleton={<SubmissionsSkeleton />}>
        <View style={styles.chips}>
          <RadioChips
            options={KINDS}
            value={kind}
            accessibilityLabel={t('submissions.title')}
            getLabel={(option) => t(`submissions.kinds.${option}`)}
            onChange={(option) => navigation.setParams({ kind: option })}
          />
        </View>
        {kind === 'clubs' ? <SubmittedClubList /> : <OwnClaimList />}
      </AccessGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
