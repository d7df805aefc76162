import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

interface ListHeadingProps {
  title: string;
  summary?: string;
  isUpdating?: boolean;
}

export function ListHeading({ title, summary, isUpdating = false }: ListHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          numberOfLines={1}
        >
          {title}
        </Text>
        {summary !== undefined && (
          <Text
            variant="detail"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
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
