import { useTranslation } from 'react-i18next';

import { PhotoDraftList } from '@/components/photos/PhotoDraftList';
import { EarningRules } from '@/components/points/EarningRules';
import { OpenSubmissionsEntry } from '@/components/submissions/OpenSubmissionsEntry';
import { Button } from '@/components/ui/Button';
import { SlideInView } from '@/components/ui/SlideInView';
import type { User } from '@/lib/api/schema';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

import { AccountEntries } from './AccountEntries';
import { ActivitySections } from './ActivitySections';
import { FavouritesSection } from './FavouritesSection';
import { PointsCard } from './PointsCard';
import { RoleEntries } from './RoleEntries';

export function MemberSections({ user }: { user: User }) {
  const { t } = useTranslation('profile');
  const openTab = useOpenTab();
  const favouriteCount = user.favouriteClubIds.length;
  const isNewMember = user.points === 0 && favouriteCount === 0;

  return (
    <>
      <SlideInView>
        <PointsCard user={user} />
      </SlideInView>
      <RoleEntries user={user} />
      <OpenSubmissionsEntry user={user} />
      <PhotoDraftList />
      {isNewMember && (
        <EarningRules
          title={t('firstSteps.title')}
          footer={<Button label={t('findClubs')} onPress={() => openTab('Map')} />}
        />
      )}
      <FavouritesSection favouriteCount={favouriteCount} />
      <ActivitySections />
      <AccountEntries />
    </>
  );
}
