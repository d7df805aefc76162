import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ClaimSearchResults } from '@/components/submissions/ClaimSearchResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';

export function FindClubToClaimScreen() {
  const { t } = useTranslation('claims');
  const [text, setText] = useState('');

  return (
    <Screen avoidsKeyboard header={{ title: t('title') }}>
      <ScrollContent keyboardDismissMode="on-drag">
        <SearchField autoFocus label={t('find.label')} value={text} onChangeText={setText} />
        {text.trim() === '' ? (
          <EmptyState
            isSection
            icon={KeyIcon}
            title={t('find.promptTitle')}
            message={t('find.promptMessage')}
          />
        ) : (
          <ClaimSearchResults text={text} />
        )}
      </ScrollContent>
    </Screen>
  );
}
