import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import InboxStackIcon from 'react-native-heroicons/outline/InboxStackIcon';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { User } from '@/lib/api/schema';
import { countOpenSubmissions } from '@/lib/hooks/clubs/useSubmissions';
import { joinDetails } from '@/lib/utils/text';

/** Renders nothing unless a club or a claim of `user` awaits review. */
export function OpenSubmissionsEntry({ user }: { user: User }) {
  const navigation = useNavigation();
  const { t } = useTranslation('claims');
  const openCount = countOpenSubmissions(user);
  const kind = user.pendingClubCount ? 'clubs' : 'claims';
  const description = t('submissions.openCount', { count: openCount });

  if (openCount === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={InboxStackIcon}
        label={t('submissions.title')}
        description={description}
        accessibilityLabel={joinDetails([t('submissions.title'), description], ', ')}
        onPress={() => navigation.navigate('Submissions', { kind })}
      />
    </ListGroup>
  );
}
