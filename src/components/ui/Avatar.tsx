import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text } from 'react-native';

import { identityGradients } from '@/constants/palettes';
import { radii, themeColors } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import type { PublicUser } from '@/lib/api/schema';
import { getInitials, pickBySeed } from '@/lib/utils/text';

interface AvatarProps {
  user: Pick<PublicUser, 'id' | 'displayName' | 'photoUrl'>;
  size?: number;
}

export function Avatar({ user, size = 40 }: AvatarProps) {
  return (
    <LinearGradient
      aria-hidden
      colors={pickBySeed(identityGradients, user.id)}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 1.2, y: 1.4 }}
      style={[styles.avatar, { width: size, height: size }]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {getInitials(user.displayName)}
      </Text>
      {user.photoUrl !== undefined && (
        <Image
          source={user.photoUrl}
          recyclingKey={user.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.capsule,
  },
  initials: { fontFamily: fonts.heading, color: themeColors.dark.text },
});
