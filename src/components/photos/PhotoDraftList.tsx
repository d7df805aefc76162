import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePhotoDraftStore } from '@/lib/photos/drafts';

import { PhotoDraftRow } from './PhotoDraftRow';

interface PhotoDraftListProps {
  /** A draft that the screen already shows. */
  excludedDraftId?: string;
}

/** Renders nothing without drafts. */
export function PhotoDraftList({ excludedDraftId }: PhotoDraftListProps) {
  const { t } = useTranslation('photos');
  const { drafts } = usePhotoDraftStore();
  const listedDrafts = drafts.filter((draft) => draft.id !== excludedDraftId);

  if (listedDrafts.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('drafts.title')} detail={t('drafts.detail')} />
      <ListGroup>
        {listedDrafts.map((draft) => (
          <PhotoDraftRow key={draft.id} draft={draft} />
        ))}
      </ListGroup>
    </View>
  );
}
