import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { photoFade } from '@/constants/palettes';

const FADE_LOCATIONS = [0.5, 0.78, 0.93, 1] as const;

/** A dance floor whose lower edge fades into the dark background. */
export function SignInArtwork({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={style}>
      <Image
        source={require('@assets/images/sign-in-artwork.jpg')}
        accessibilityLabel=""
        style={styles.image}
      />
      <LinearGradient
        colors={photoFade}
        locations={FADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Ends above the gradient's edge, where rounding would otherwise expose a line of the image.
  image: { flex: 1, marginBottom: 1 },
});
