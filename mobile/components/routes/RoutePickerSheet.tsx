import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import type { Route, RouteSummary } from '@bunchline/core/contract/routes.ts';
import { filterByName } from '@bunchline/core/filterByName.ts';
import { TrackThumbnail } from '#mobile/components/map/TrackThumbnail.tsx';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SearchField } from '#mobile/components/ui/SearchField.tsx';
import { Sheet, type SheetProps } from '#mobile/components/ui/Sheet.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useRouteList, useRouteLoad } from '#mobile/lib/hooks/useRoutes.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

import { NoMatchingRoutes } from './NoMatchingRoutes.tsx';
import { RouteUploadStatus } from './RouteUploadStatus.tsx';
import { useRouteSummaryFormatter } from './useRouteSummaryFormatter.ts';

const THUMBNAIL_SIZE = 44;

interface RouteRowProps {
  route: RouteSummary;
  isSelected: boolean;
  isLoading: boolean;
  onPress: () => void;
}

function RouteRow({ route, isSelected, isLoading, onPress }: RouteRowProps): ReactNode {
  const { colors } = useTheme();
  const formatRouteSummary = useRouteSummaryFormatter();
  return (
    <ListRow
      title={route.name}
      subtitle={formatRouteSummary(route)}
      leading={<TrackThumbnail track={route.outline} size={THUMBNAIL_SIZE} />}
      trailing={isLoading && <ActivityIndicator color={colors.primary} />}
      accessory="radio"
      isChecked={isSelected}
      onPress={onPress}
    />
  );
}

interface RoutePickerProps {
  selectedRouteId?: string | null;
  /** Called once the chosen or newly imported route is on the phone. */
  onSelect: (route: Route) => void;
}

function RoutePicker({ selectedRouteId, onSelect }: RoutePickerProps): ReactNode {
  const { t } = useTranslation('routes');
  const account = useAccount();
  const { routes, query: listQuery } = useRouteList();
  const [searchText, setSearchText] = useState('');
  const [requestedId, setRequestedId] = useState<string | null>(null);
  const { route, query, upload } = useRouteLoad(requestedId, onSelect);
  const importing = useMutation({
    async mutationFn() {
      const file = await account.files.pickFile();
      setRequestedId(file && (await account.routes.importRoute(file)));
    },
    onError: account.reportError,
  });
  const error = query.error ?? importing.error;

  return (
    <>
      <View style={styles.header}>
        {routes.length > 0 && (
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        )}
        {upload && <RouteUploadStatus upload={upload} />}
        {error !== null && <Notice tone="error" message={translateError(error)} />}
        {query.isPaused && !route && (
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            message={t('picker.needsConnection')}
          />
        )}
      </View>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={filterByName(routes, searchText.trim())}
        renderItem={({ item }) => (
          <RouteRow
            route={item}
            isSelected={item.id === selectedRouteId}
            isLoading={item.id === requestedId && query.isLoading}
            onPress={() =>
              item.id === requestedId ? void query.refetch() : setRequestedId(item.id)
            }
          />
        )}
        ListHeaderComponent={
          <ListRow
            title={t('import.pick')}
            subtitle={t('import.visibility')}
            leading={<IconAvatar icon="add" />}
            accessory="none"
            isDisabled={importing.isPending}
            onPress={() => importing.mutate()}
          />
        }
        ListEmptyComponent={
          <View>
            {!listQuery.data && <QueryFallback query={listQuery} />}
            {routes.length > 0 && <NoMatchingRoutes searchText={searchText} />}
          </View>
        }
      />
    </>
  );
}

/** Chooses a route from the team's library or imports a new one. It closes itself after a choice. */
export function RoutePickerSheet({
  isVisible,
  onClose,
  selectedRouteId,
  onSelect,
}: RoutePickerProps & Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t } = useTranslation('routes');

  function selectRoute(route: Route): void {
    onSelect(route);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('picker.title')}
      isScrollable={false}
      isPadded={false}
    >
      <RoutePicker selectedRouteId={selectedRouteId} onSelect={selectRoute} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
