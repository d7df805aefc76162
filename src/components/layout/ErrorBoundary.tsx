import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SpeakerXMarkIcon from 'react-native-heroicons/outline/SpeakerXMarkIcon';

import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={SpeakerXMarkIcon}
        tone="warning"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
});
