import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/solid/EllipsisHorizontalIcon';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import type { ClubSummary } from '@/lib/api/schema';

import { useClubMenuActions } from './useClubMenuActions';
import { useHeroLayout } from './useHeroLayout';

const FADE_DISTANCE = 72;

interface ClubHeaderProps {
  name: string;
  /** Without it there is no menu. */
  summary: ClubSummary | undefined;
  scrollOffset: SharedValue<number>;
}

/** Floats over the photo, and gains a background and the name as the hero scrolls away. */
export function ClubHeader({ name, summary, scrollOffset }: ClubHeaderProps) {
  const { colors, scheme } = useTheme();
  const { t } = useTranslation('clubDetail');
  const { topInset, collapseOffset } = useHeroLayout();
  const isFocused = useIsFocused();
  const menuActions = useClubMenuActions(summary);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const fadeRange = [collapseOffset - FADE_DISTANCE, collapseOffset];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), fadeRange, [0, 1], 'clamp'),
  }));

  useAnimatedReaction(
    () => scrollOffset.get() < collapseOffset,
    (current, previous) => {
      if (previous !== null && current !== previous) {
        scheduleOnRN(setIsOverPhoto, current);
      }
    },
  );

  const menuButton = menuActions.length > 0 && (
    <IconButton
      variant={isOverPhoto ? 'floating' : 'filled'}
      icon={EllipsisHorizontalIcon}
      accessibilityLabel={t('menu.open')}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <View style={styles.overlay}>
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <View style={[{ paddingTop: topInset }, isOverPhoto && styles.passThrough]}>
        <Animated.View
          style={[styles.background, { backgroundColor: colors.background }, fadeStyle]}
        />
        <ThemeProvider scheme={isOverPhoto ? 'dark' : scheme}>
          <ScreenHeader
            title={isOverPhoto ? undefined : name}
            isFloating={isOverPhoto}
            trailing={menuButton}
          />
        </ThemeProvider>
      </View>
      <OfflineNotice />
      {isMenuOpen && (
        <ActionSheet title={name} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, width: '100%', zIndex: 1, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
