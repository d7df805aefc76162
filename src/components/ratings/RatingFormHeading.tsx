import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubCover } from '@/components/clubs/ClubCover';
import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { ClubSummary } from '@/lib/api/schema';

const COVER_SIZE = 76;
const LONG_NAME_LENGTH = 30;

interface RatingFormHeadingProps {
  club: ClubSummary;
  /** The stars that answer the question. */
  children?: ReactNode;
}

export function RatingFormHeading({ club, children }: RatingFormHeadingProps) {
  const { t } = useTranslation('ratings');
  const isSmallPhone = useIsSmallPhone();

  return (
    <View style={styles.heading}>
      {!isSmallPhone && <ClubCover club={club} height={COVER_SIZE} style={styles.cover} />}
      <Text
        variant={isSmallPhone || club.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
        role="heading"
        align="center"
      >
        {t('form.title', { name: club.name })}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, marginTop: -spacing.sm },
  cover: { width: COVER_SIZE, borderRadius: radii.card },
});
