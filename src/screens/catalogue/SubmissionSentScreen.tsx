import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubCover } from '@/components/clubs/ClubCover';
import { FormScreen } from '@/components/layout/FormScreen';
import { SubmissionStatusTag } from '@/components/submissions/SubmissionStatusTag';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/types';

const COVER_SIZE = 140;

export function SubmissionSentScreen({ navigation, route }: ScreenProps<'SubmissionSent'>) {
  const { kind, club } = route.params;
  const { t } = useTranslation('claims');

  return (
    <FormScreen
      footer={
        <>
          <Button label={t('sent.done')} onPress={() => navigation.goBack()} />
          <Button
            variant="plain"
            label={t('sent.seeAll')}
            onPress={() => navigation.popTo('Submissions', { kind })}
          />
        </>
      }
    >
      <View style={styles.content}>
        <ClubCover club={club} height={COVER_SIZE} style={styles.cover} />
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
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
  },
  cover: { width: COVER_SIZE, marginBottom: spacing.md, borderRadius: radii.sheet },
});
