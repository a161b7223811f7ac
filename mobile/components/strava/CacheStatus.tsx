import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StravaCacheState } from '@bunchline/core/contract/strava.ts';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useNowMs } from '#mobile/lib/hooks/useNowMs.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';

/** The age of data from Strava, Strava's attribution, and why a refresh failed. */
export function CacheStatus({ cacheState }: { cacheState: StravaCacheState }): ReactNode {
  const { t } = useTranslation('strava');
  const { formatDayAndTime } = useFormatters();
  const nowMs = useNowMs();
  const { fetchedAt, isRefreshing, refreshErrorCode } = cacheState;
  const age = fetchedAt && t('cache.updated', { time: formatDayAndTime(fetchedAt, nowMs) });
  return (
    <>
      {refreshErrorCode !== null && !isRefreshing && (
        <Notice
          tone="warning"
          message={t('cache.failed', { reason: translateErrorCode(refreshErrorCode) })}
        />
      )}
      <View style={styles.row}>
        <Text variant="caption" color="onSurfaceTertiary">
          {isRefreshing ? t('cache.refreshing') : age}
        </Text>
        <Text variant="captionStrong" color="onSurfaceVariant">
          {t('poweredBy')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
