import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';

import { FormTextField } from '@/components/ui/FormTextField';
import { findEmailError } from '@/lib/utils/credentials';

export function EmailField<Values extends FieldValues>(
  props: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'>,
) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      label={t('email.label')}
      placeholder={t('email.example')}
      icon={EnvelopeIcon}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      findError={findEmailError}
      {...props}
    />
  );
}
