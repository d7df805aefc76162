import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MinusCircleIcon from 'react-native-heroicons/outline/MinusCircleIcon';

import { ClubRow, ClubRowsSkeleton } from '@/components/clubs/ClubRow';
import { Screen } from '@/components/layout/Screen';
import { EmptyCollection } from '@/components/profile/EmptyCollection';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { spacing } from '@/constants/theme';
import type { ClubSummary } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useRelatedClubs, type ClubRelation } from '@/lib/hooks/clubs/useClubRelation';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';
import type { ScreenProps } from '@/navigation/types';

const ACTION_TYPES = { favourites: 'favourite', follows: 'follow' } as const;

/** The user's favourites, or the clubs that they follow. */
export function RelatedClubsScreen({ route }: ScreenProps<'RelatedClubs'>) {
  const { relation } = route.params;
  const { t } = useTranslation('profile');
  const query = useRelatedClubs(relation);

  return (
    <Screen header={{ title: t(`${relation}.title`) }}>
      <PagedList
        query={query}
        data={query.data}
        renderItem={({ item }) => (
          <ClubRow club={item} accessory={<RemoveButton club={item} relation={relation} />} />
        )}
        skeleton={<ClubRowsSkeleton />}
        emptyState={<EmptyCollection collection={relation} />}
      />
    </Screen>
  );
}

/** Asks first, unlike the toggles elsewhere, because the row then disappears with its button. */
function RemoveButton({ club, relation }: { club: ClubSummary; relation: ClubRelation }) {
  const { t } = useTranslation('profile');
  const confirmWrite = useConfirmWrite();
  const { performAction } = useMemberActions();

  async function removeClub() {
    const isConfirmed = await confirmWrite({
      title: t(`${relation}.removeTitle`),
      message: t(`${relation}.removeMessage`, { name: club.name }),
      confirmLabel: t(`${relation}.removeConfirm`),
    });
    if (isConfirmed) {
      performAction({ type: ACTION_TYPES[relation], club, isActive: false });
    }
  }

  return (
    <View style={styles.remove}>
      <IconButton
        variant="plain"
        color="textMuted"
        icon={MinusCircleIcon}
        accessibilityLabel={t(`${relation}.remove`, { name: club.name })}
        onPress={removeClub}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Gives the blank part of the touch target to the club's name.
  remove: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
