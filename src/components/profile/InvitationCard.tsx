import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { RingArtwork } from '@/components/ui/RingArtwork';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

interface InvitationCardProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** The empty state of a section. It opens the map. */
export function InvitationCard({ icon, title, message }: InvitationCardProps) {
  const openTab = useOpenTab();

  return (
    <ThemeProvider scheme="dark">
      <PressableSurface
        accessibilityLabel={title}
        accessibilityHint={message}
        onPress={() => openTab('Map')}
        style={styles.card}
      >
        <RingArtwork seed={title} ringWidth={0.4} />
        <View style={styles.labels}>
          <Text variant="name">{title}</Text>
          <Text variant="detail">{message}</Text>
        </View>
        <Icon icon={icon} size={40} />
      </PressableSurface>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  labels: { flex: 1, gap: spacing.xs },
});
