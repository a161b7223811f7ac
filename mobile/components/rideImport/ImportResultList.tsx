import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  ImportOutcome,
  ImportResult,
  RideImport,
} from '@bunchline/core/contract/rideImports.ts';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Chip } from '#mobile/components/ui/Chip.tsx';
import { loadNextPage, NextPageFallback } from '#mobile/components/ui/NextPageFallback.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useImportResults } from '#mobile/lib/hooks/useRideImports.ts';

import { ImportProgress } from './ImportProgress.tsx';
import { ImportResultCard } from './ImportResultCard.tsx';
import { listOutcomeCounts } from './outcomes.ts';

function renderResult({ item }: { item: ImportResult }): ReactElement {
  return (
    <View style={styles.row}>
      <ImportResultCard result={item} />
    </View>
  );
}

/** The activities of an archive, which chips filter by outcome. */
export function ImportResultList({ rideImport }: { rideImport: RideImport }): ReactNode {
  const { t } = useTranslation('rideImport');
  const { formatNumber } = useFormatters();
  const [selectedOutcome, setSelectedOutcome] = useState<ImportOutcome>();
  const query = useImportResults(rideImport, selectedOutcome);
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  const { otherFileCount } = rideImport;

  const header = (
    <View style={styles.header}>
      <Card>
        <ImportProgress rideImport={rideImport} />
        {otherFileCount > 0 && (
          <Text variant="caption" color="onSurfaceTertiary">
            {t('results.otherFiles', {
              count: otherFileCount,
              number: formatNumber(otherFileCount),
            })}
          </Text>
        )}
      </Card>
      <View style={styles.chips}>
        <Chip
          label={t('results.all')}
          isSelected={selectedOutcome === undefined}
          onPress={() => setSelectedOutcome(undefined)}
        />
        {listOutcomeCounts(rideImport).map(({ outcome, count }) => (
          <Chip
            key={outcome}
            label={t(`outcomeCounts.${outcome}`, { number: formatNumber(count) })}
            isSelected={outcome === selectedOutcome}
            onPress={() => setSelectedOutcome(outcome)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <FlashList
      {...scrollProps}
      data={query.data}
      keyExtractor={({ fileIndex }) => String(fileIndex)}
      renderItem={renderResult}
      onEndReached={() => loadNextPage(query)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageFallback query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  row: { paddingBottom: SPACING.md },
});
