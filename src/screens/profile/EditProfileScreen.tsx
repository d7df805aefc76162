import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SummaryRowsSkeleton } from '@/components/ui/SummaryRow';
import { useCurrentUserQuery } from '@/lib/hooks/account/useCurrentUser';

export function EditProfileScreen() {
  const { t } = useTranslation('profile');
  const query = useCurrentUserQuery();

  if (query.data) {
    return <ProfileForm key={query.data.id} user={query.data} />;
  }
  return (
    <FormScreen header={{ title: t('edit.title') }} footer={null}>
      <QueryFallback query={query} skeleton={<SummaryRowsSkeleton rowCount={3} />} />
    </FormScreen>
  );
}
