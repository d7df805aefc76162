import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubHeading } from '@/components/clubs/ClubHeading';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { UserRow } from '@/components/profile/UserRow';
import { SubmissionStatusTag } from '@/components/submissions/SubmissionStatusTag';
import { Button } from '@/components/ui/Button';
import { Stars } from '@/components/ui/Stars';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { radii } from '@/constants/theme';
import type { PublicUser, ReportedItem } from '@/lib/api/schema';

import { Quote } from './Quote';

export function ReportedContent({ item }: { item: ReportedItem }) {
  const { targetType, club, user, rating, photo } = item;
  const navigation = useNavigation();
  const { t } = useTranslation('moderation');
  const text = rating?.text ?? photo?.caption ?? '';

  if (targetType === 'club' && club) {
    return (
      <Quote>
        <ClubHeading club={club} />
        {club.status === 'closed' && (
          <View style={styles.status}>
            <SubmissionStatusTag status={club.status} />
          </View>
        )}
        <Button
          size="small"
          variant="secondary"
          label={t(
            club.status === 'closed' ? 'reports.moderateClosedClub' : 'reports.moderateClub',
          )}
          onPress={() => navigation.navigate('ModerateClub', { clubId: club.id })}
        />
      </Quote>
    );
  }
  return (
    <Quote>
      {user && (
        <UserRow
          user={user}
          detail={club && t('reports.postedOn', { name: club.name })}
          accessory={!item.isUserSuspended && <SuspendButton user={user} />}
        />
      )}
      {item.isUserSuspended && (
        <View style={styles.status}>
          <Tag color="textMuted" label={t('suspension.status')} />
        </View>
      )}
      {rating && <Stars value={rating.stars} />}
      {photo && (
        // Cropping could hide the part that was reported.
        <PhotoImage
          photo={photo}
          size="full"
          contentFit="contain"
          accessibilityLabel={t('reports.photoLabel')}
          style={[styles.photo, { aspectRatio: Math.max(photo.width / photo.height, 1) }]}
        />
      )}
      {text !== '' && <Text selectable>{text}</Text>}
    </Quote>
  );
}

function SuspendButton({ user: { id, displayName } }: { user: PublicUser }) {
  const navigation = useNavigation();
  const { t } = useTranslation('moderation');

  return (
    <TextButton
      color="danger"
      label={t('suspension.action')}
      accessibilityLabel={t('suspension.actionFor', { name: displayName })}
      onPress={() => navigation.navigate('SuspendUser', { userId: id, displayName })}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row' },
  photo: { width: '100%', borderRadius: radii.md },
});
