import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findNewPasswordError, MIN_PASSWORD_LENGTH } from '@/lib/utils/credentials';

import { PasswordField } from './PasswordField';

export function NewPasswordField<Values extends FieldValues>(
  props: Pick<ComponentProps<typeof PasswordField<Values>>, 'control' | 'name' | 'onSubmitEditing'>,
) {
  const { t } = useTranslation('auth');

  return (
    <PasswordField
      label={t('password.newLabel')}
      hint={t('password.hint', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      findError={findNewPasswordError}
      {...props}
    />
  );
}
