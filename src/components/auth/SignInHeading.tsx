import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { usePendingActionStore } from '@/lib/stores/pendingActionStore';

const MAX_HERO_TITLE_LENGTH = 32;

/** Names the action that brought the guest to Sign-in. */
export function SignInHeading() {
  const { t } = useTranslation(['auth', 'common']);
  const isSmallPhone = useIsSmallPhone();
  const action = usePendingActionStore((state) => state.pending?.action);
  const title = t(`signIn.titles.${action?.type ?? 'default'}`, {
    name: action && 'club' in action ? action.club.name : '',
  });
  const isHero = !isSmallPhone && title.length <= MAX_HERO_TITLE_LENGTH;

  return (
    <View style={styles.container}>
      <View style={styles.brand}>
        <Icon icon={Logo} size={30} color="accent" />
        <Text variant="heading">{t('common:appName')}</Text>
      </View>
      <Text variant={isHero ? 'hero' : 'title'} role="heading" numberOfLines={3}>
        {title}
      </Text>
      <Text color="textMuted">{t('benefits')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
