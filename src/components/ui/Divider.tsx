import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

export function Divider({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.divider, { marginHorizontal: inset, backgroundColor: colors.border }]} />
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth },
});
