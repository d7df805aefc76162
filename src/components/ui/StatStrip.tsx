import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { CellLabel, Text } from './Text';

interface Stat {
  value: string;
  label: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Defaults to the value followed by the label. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** Figures side by side, separated by hairlines. Put it in a `Card`. */
export function StatStrip({ stats }: { stats: Stat[] }) {
  const { colors } = useTheme();

  return (
    <View style={styles.strip}>
      {stats.map((stat, index) => (
        <View
          key={index}
          style={[styles.column, index > 0 && styles.separated, { borderColor: colors.border }]}
        >
          <StatCell {...stat} />
        </View>
      ))}
    </View>
  );
}

function StatCell({ value, label, icon, iconColor, accessibilityLabel, onPress }: Stat) {
  const cellProps = {
    accessibilityLabel: accessibilityLabel ?? `${value} ${label}`,
    style: styles.cell,
  };
  const content = (
    <>
      <View style={styles.value}>
        {icon && <Icon icon={icon} size={17} color={iconColor} />}
        <Text variant="heading">{value}</Text>
      </View>
      <CellLabel variant="detail" color="textMuted">
        {label}
      </CellLabel>
    </>
  );

  return onPress ? (
    <PressableSurface shape="chip" onPress={onPress} {...cellProps}>
      {content}
    </PressableSurface>
  ) : (
    <View accessible role="group" {...cellProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  column: { flex: 1 },
  separated: { borderLeftWidth: StyleSheet.hairlineWidth },
  cell: { minHeight: MIN_TOUCH_TARGET, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
