import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { createHistoryRows, type HistoryRow } from '#mobile/components/rides/historyRows.ts';
import { MonthHeading } from '#mobile/components/rides/MonthHeading.tsx';
import { RideCard } from '#mobile/components/rides/RideCard.tsx';
import { RideListStatus } from '#mobile/components/rides/RideListStatus.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import {
  hasUnloadedPage,
  loadNextPage,
  NextPageFallback,
} from '#mobile/components/ui/NextPageFallback.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useRideList } from '#mobile/lib/hooks/useRides.ts';

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  return (
    <View style={styles.row}>
      {item.type === 'month' ? <MonthHeading month={item} /> : <RideCard ride={item.ride} />}
    </View>
  );
}

function ImportButton(): ReactNode {
  const { t } = useTranslation('rideImport');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="download-outline"
      variant="neutral"
      label={t('title')}
      onPress={() => navigation.navigate('RideImport')}
    />
  );
}

export function RideHistoryScreen(): ReactNode {
  const { t } = useTranslation('rides');
  const { rides, query } = useRideList();
  const scrollProps = useScrollProps({ onRefresh: query.refetch });

  return (
    <Screen
      header={<Header title={t('history.title')} actions={<ImportButton />} />}
      isScrollable={false}
    >
      <FlashList
        {...scrollProps}
        data={createHistoryRows(rides, hasUnloadedPage(query))}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={<RideListStatus query={query} />}
        ListFooterComponent={rides.length > 0 ? <NextPageFallback query={query} /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
