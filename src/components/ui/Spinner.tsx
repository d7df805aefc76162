import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

export function Spinner(props: Pick<ActivityIndicatorProps, 'size' | 'style'>) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <ActivityIndicator accessibilityLabel={t('loading')} color={colors.accentText} {...props} />
  );
}
