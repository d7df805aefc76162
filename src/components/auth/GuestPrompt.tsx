import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BellIcon from 'react-native-heroicons/solid/BellIcon';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { radii, spacing, themeColors } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';

import { SignInArtwork } from './SignInArtwork';

const BENEFITS = [
  { name: 'favourites', icon: HeartIcon, color: 'favourite' },
  { name: 'follows', icon: BellIcon, color: 'success' },
  { name: 'points', icon: BoltIcon, color: 'accentText' },
] as const;

interface GuestPromptProps {
  title?: string;
  /** What signing in gives on this screen. It replaces the list of general benefits. */
  message?: string;
}

/** The guest state of a screen that is for members. */
export function GuestPrompt({ title, message }: GuestPromptProps) {
  const { t } = useTranslation(['auth', 'common']);
  const { openSignIn } = useMemberActions();

  return (
    <ThemeProvider scheme="dark">
      <View style={styles.card}>
        <SignInArtwork style={styles.artwork} />
        <View style={styles.content}>
          <Text variant="title" role="heading">
            {title ?? t('guest.title')}
          </Text>
          {message === undefined ? (
            BENEFITS.map(({ name, icon, color }) => (
              <View key={name} style={styles.benefit}>
                <IconCircle icon={icon} size={34} color={color} />
                <Text style={styles.benefitText}>{t(`guest.${name}`)}</Text>
              </View>
            ))
          ) : (
            <Text color="textMuted">{message}</Text>
          )}
          <Button
            label={t('common:actions.signIn')}
            onPress={() => openSignIn()}
            style={styles.button}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: themeColors.dark.border,
    backgroundColor: themeColors.dark.background,
  },
  artwork: { width: '100%', aspectRatio: 2 },
  content: { gap: spacing.md, marginTop: -spacing.xxxl, padding: 20 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  button: { marginTop: spacing.sm },
});
