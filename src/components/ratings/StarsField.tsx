import { useTranslation } from 'react-i18next';

import { useErrorAnnouncement } from '@/components/ui/Field';
import { StarInput } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';

interface StarsFieldProps {
  /** 0 until the user has chosen. */
  value: number;
  error?: string;
  onChange: (stars: number) => void;
}

export function StarsField({ value, error, onChange }: StarsFieldProps) {
  const { t } = useTranslation('ratings');
  const verdict = t('form.verdicts', { returnObjects: true })[value - 1];
  useErrorAnnouncement(error);

  return (
    <>
      <StarInput value={value} accessibilityLabel={t('form.stars')} onChange={onChange} />
      {error ? (
        <Text variant="bodyStrong" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        <Text variant="bodyStrong" color={verdict ? 'accentText' : 'textMuted'}>
          {verdict ?? t('form.starsPrompt')}
        </Text>
      )}
    </>
  );
}
