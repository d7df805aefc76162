import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { spacing } from '@/constants/theme';
import { getErrorMessage } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/hooks/useConnectivity';

import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';
import { Text } from './Text';

const SLOW_REQUEST_MS = 3000;

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  skeleton: ReactNode;
  /** Leaves the icon out, for a section or a half-open sheet. */
  isCompact?: boolean;
}

/** The state of a query that has no data: offline, failed or loading. */
export function QueryFallback({ query, skeleton, isCompact = false }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSmallPhone = useIsSmallPhone();

  if (!isOnline) {
    return (
      <EmptyState
        icon={isCompact ? undefined : SignalSlashIcon}
        tone="warning"
        title={t('offline.emptyTitle')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={isCompact ? undefined : ExclamationTriangleIcon}
        tone="warning"
        isCondensed={isCompact && isSmallPhone}
        title={t('errors.loadTitle')}
        message={getErrorMessage(query.error)}
        action={{ label: t('actions.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return <LoadingState>{skeleton}</LoadingState>;
}

function LoadingState({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View>
      {isSlow && (
        <View style={styles.slowNotice}>
          <Spinner />
          <Text variant="detail" color="textMuted">
            {t('stillLoading')}
          </Text>
        </View>
      )}
      <View accessible role="progressbar" accessibilityLabel={t('loading')}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slowNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
