import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const MARK_SIZE = 24;

interface ReasonListProps {
  reasons: string[];
  value: string;
  onChange: (reason: string) => void;
}

export function ReasonList({ reasons, value, onChange }: ReasonListProps) {
  const { t } = useTranslation('reports');

  return (
    <View role="radiogroup" accessibilityLabel={t('reason')}>
      <ListGroup>
        {reasons.map((reason) => (
          <PressableSurface
            key={reason}
            shape="row"
            haptic="selection"
            role="radio"
            aria-checked={reason === value}
            accessibilityLabel={reason}
            onPress={() => onChange(reason)}
          >
            <ListRow label={reason} trailing={<RadioMark isChecked={reason === value} />} />
          </PressableSurface>
        ))}
      </ListGroup>
    </View>
  );
}

function RadioMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  const appearance = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accentText }
    : { borderColor: colors.textMuted };

  return (
    <View style={[styles.mark, appearance]}>
      {isChecked && <Icon icon={CheckIcon} size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.capsule,
  },
});
