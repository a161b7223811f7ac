import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@bunchline/core/contract/routes.ts';
import { filterByName } from '@bunchline/core/filterByName.ts';
import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { FailedRouteChanges } from '#mobile/components/routes/FailedRouteChanges.tsx';
import { NoMatchingRoutes } from '#mobile/components/routes/NoMatchingRoutes.tsx';
import { RouteCard } from '#mobile/components/routes/RouteCard.tsx';
import { RouteUploadStatus } from '#mobile/components/routes/RouteUploadStatus.tsx';
import { useFilePicker } from '#mobile/components/routes/useFilePicker.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SearchField } from '#mobile/components/ui/SearchField.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useOutboxEntries } from '#mobile/lib/hooks/useOutboxEntries.ts';
import { useRouteList } from '#mobile/lib/hooks/useRoutes.ts';

function renderRoute({ item }: { item: RouteSummary }): ReactElement {
  return (
    <View style={styles.row}>
      <RouteCard route={item} />
    </View>
  );
}

export function RoutesScreen(): ReactNode {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { routes, query } = useRouteList();
  const uploads = useOutboxEntries(useAccount().routes.uploadQueue);
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  const pickFile = useFilePicker((file) => navigation.navigate('RouteImport', { file }));
  const [searchText, setSearchText] = useState('');

  function renderEmptyState(): ReactElement {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    return routes.length > 0 ? (
      <NoMatchingRoutes searchText={searchText} />
    ) : (
      <EmptyState
        icon="map-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('import.pick'), onPress: pickFile }}
      />
    );
  }

  const importButton = (
    <Button
      size="small"
      variant="secondary"
      icon="add"
      label={t('import.pickShort')}
      onPress={pickFile}
    />
  );

  return (
    <Screen header={<LargeHeader title={t('title')} actions={importButton} />} isScrollable={false}>
      <FlashList
        {...scrollProps}
        // Otherwise a new route, or a match of the search, is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        data={filterByName(routes, searchText.trim())}
        keyExtractor={(route) => route.id}
        renderItem={renderRoute}
        ListHeaderComponent={
          <View style={styles.header}>
            {routes.length > 0 && (
              <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
            )}
            <FailedRouteChanges />
            {uploads.map((upload) => (
              <RouteUploadStatus key={upload.id} upload={upload} />
            ))}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  row: { paddingTop: SPACING.md },
});
