import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { Tag } from '@/components/ui/Tag';
import { MIN_TOUCH_TARGET } from '@/constants/theme';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PhotoCounterProps {
  index: number;
  total: number;
  onStep: (direction: 'next' | 'prev') => void;
}

/** Shows the position. A screen reader cannot swipe the carousel, so it pages by adjusting this. */
export function PhotoCounter({ index, total, onStep }: PhotoCounterProps) {
  const { t } = useTranslation('photos');
  const position = index + 1;

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={t('viewer.pager')}
      aria-valuemin={1}
      aria-valuemax={total}
      aria-valuenow={position}
      aria-valuetext={t('viewer.position', { position, total })}
      style={styles.target}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 'next' : 'prev')
      }
    >
      <Tag variant="floating" icon={PhotoIcon} label={t('viewer.counter', { position, total })} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
