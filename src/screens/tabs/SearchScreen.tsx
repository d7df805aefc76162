import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { FilterButton } from '@/components/filters/FilterButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useTabScroll } from '@/components/navigation/useTabScroll';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import type { Genre } from '@/lib/api/schema';
import { addRecentSearch, type SearchChoice } from '@/lib/stores/recentSearchesStore';
import { mergeFilters } from '@/lib/utils/filters';
import type { RootRoutes, TabRoutes } from '@/navigation/types';

export function SearchScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes & RootRoutes, 'Search'>) {
  const { chooseCity, filters, setFilters } = useDiscovery();
  const { t } = useTranslation('search');
  const { ref: scrollRef, ...scrollProps } = useTabScroll();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const searchText = text.trim();
  const shouldFocus = route.params?.shouldFocus;

  // The map's search bar opens this tab ready for typing; the tab bar opens it for browsing.
  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
      navigation.setParams({ shouldFocus: undefined });
    }
  }, [navigation, shouldFocus]);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, searchText]);

  function openChoice(choice: SearchChoice) {
    Keyboard.dismiss();
    addRecentSearch(choice);
    if (choice.clubId) {
      navigation.navigate('ClubDetail', { clubId: choice.clubId });
    } else {
      setText('');
      chooseCity(choice);
      navigation.navigate('Map');
    }
  }

  function showGenre(genre: Genre) {
    Keyboard.dismiss();
    setText('');
    setFilters(mergeFilters(filters, { genres: [genre] }));
    navigation.navigate('Map');
  }

  return (
    <Screen avoidsKeyboard>
      <View style={styles.searchRow}>
        <View style={styles.field}>
          <SearchField
            ref={inputRef}
            label={t('placeholder')}
            value={text}
            onChangeText={setText}
          />
        </View>
        <FilterButton variant="filled" searchText={searchText} />
      </View>
      <ScrollContent
        ref={scrollRef}
        {...scrollProps}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {searchText ? (
          <SearchResults text={searchText} onChoose={openChoice} onChooseGenre={showGenre} />
        ) : (
          <SearchSuggestions onChoose={openChoice} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
  content: { gap: spacing.lg },
});
