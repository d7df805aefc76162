import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';

interface ListHeadingProps {
  title: string;
  summary?: string;
  isUpdating?: boolean;
}

export function ListHeading({ title, summary, isUpdating = false }: ListHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {summary !== undefined && (
          <Text variant="detail" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {summary}
          </Text>
        )}
      </View>
      {isUpdating && <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
