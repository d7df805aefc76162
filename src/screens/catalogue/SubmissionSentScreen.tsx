import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubCover } from '@/components/clubs/ClubCover';
import { FormScreen } from '@/components/layout/FormScreen';
import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { SubmissionStatusTag } from '@/components/submissions/SubmissionStatusTag';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/types';

const COVER_SIZE = 140;
const SMALL_PHONE_COVER_SIZE = 100;

export function SubmissionSentScreen({ navigation, route }: ScreenProps<'SubmissionSent'>) {
  const { kind, club } = route.params;
  const { t } = useTranslation('claims');
  const coverSize = useIsSmallPhone() ? SMALL_PHONE_COVER_SIZE : COVER_SIZE;

  function closeFlow() {
    const isAboveClaimSearch = navigation.getState().routes.at(-2)?.name === 'FindClubToClaim';
    navigation.pop(isAboveClaimSearch ? 2 : 1);
  }

  return (
    <FormScreen
      footer={
        <>
          <Button label={t('sent.done')} onPress={closeFlow} />
          <Button
            variant="plain"
            label={t('sent.seeAll')}
            onPress={() => navigation.popTo('Submissions', { kind })}
          />
        </>
      }
    >
      <View style={styles.content}>
        <ClubCover club={club} height={coverSize} style={[styles.cover, { width: coverSize }]} />
        <SubmissionStatusTag status="pending" />
        <Text variant="title" role="heading" align="center">
          {t(`sent.${kind}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`sent.${kind}.message`, { name: club.name })}
        </Text>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  cover: { marginBottom: spacing.md, borderRadius: radii.sheet },
});
