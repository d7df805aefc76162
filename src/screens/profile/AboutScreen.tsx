import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowUpRightIcon from 'react-native-heroicons/outline/ArrowUpRightIcon';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ProfileGlow } from '@/components/profile/ProfileGlow';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useBrowser } from '@/lib/hooks/useBrowser';

const LOGO_SIZE = 80;
const PAGES = ['terms', 'privacy', 'account-deletion'] as const;
const CREDITS = [
  { name: 'clubs', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'cities', url: 'https://www.geonames.org/about.html' },
  { name: 'headingFont', url: 'https://github.com/ateliertriay/bricolage' },
  { name: 'bodyFont', url: 'https://rsms.me/inter/' },
  { name: 'icons', url: 'https://heroicons.com/' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { openUrl, openServerPage } = useBrowser();
  const linkIcon = <Icon icon={ArrowUpRightIcon} size={16} color="textMuted" />;

  return (
    <Screen header={{ title: t('about.title') }} backdrop={<ProfileGlow />}>
      <ScrollContent>
        <View style={styles.identity}>
          <IconCircle icon={Logo} size={LOGO_SIZE} color="onAccent" background="accent" />
          <Text variant="title" style={styles.name}>
            {t('common:appName')}
          </Text>
          <Text variant="detail" color="textMuted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <ListGroup title={t('about.legal')}>
          {PAGES.map((page) => (
            <ListRow
              key={page}
              label={t(`about.pages.${page}`)}
              trailing={linkIcon}
              onPress={() => openServerPage(page)}
            />
          ))}
        </ListGroup>
        <ListGroup title={t('about.creditsTitle')}>
          {CREDITS.map(({ name, url }) => (
            <ListRow
              key={name}
              label={t(`about.credits.${name}.name`)}
              description={t(`about.credits.${name}.detail`)}
              trailing={linkIcon}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { marginTop: spacing.md },
});
