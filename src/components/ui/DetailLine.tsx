import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

const SEPARATOR_WIDTH = 12;

interface DetailLineProps {
  color?: ColorName;
  /** Strings or `Text` elements. A child that is false or undefined is skipped. */
  children: ReactNode;
}

/** Separates its children with dots, as in "Kesselraum · 23:00 – 06:00", and wraps between them. */
export function DetailLine({ color = 'textMuted', children }: DetailLineProps) {
  return (
    <View style={styles.clip}>
      <View style={styles.parts}>
        {Children.toArray(children).map((part, index) => (
          <View key={index} style={styles.part}>
            <Text
              aria-hidden
              variant="detail"
              color={color}
              align="center"
              style={styles.separator}
            >
              ·
            </Text>
            <Text variant="detail" color={color} style={styles.text}>
              {part}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hides the separator at the start of each line.
  clip: { overflow: 'hidden' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  part: { maxWidth: '100%', flexDirection: 'row' },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0 },
  text: { flexShrink: 1 },
});
