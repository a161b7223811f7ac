import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GridRow } from '@bunchline/core/contract/plans.ts';
import { getWeekStart } from '@bunchline/core/localDate.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { GridSummary } from '#mobile/components/plans/grid/GridSummary.tsx';
import { RiderRow } from '#mobile/components/plans/grid/RiderRow.tsx';
import { WeekdayLabels } from '#mobile/components/plans/week/DayCells.tsx';
import { WeekSwitcher } from '#mobile/components/plans/week/WeekSwitcher.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useWeekGrid } from '#mobile/lib/hooks/useCoaching.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

type TeamPlansScreenProps = StaticScreenProps<{ weekStart: string } | undefined>;
type GridItem = GridRow | 'weekdays';

const STICKY_ITEM_INDICES = [0];

/** The coach's week grid. */
export function TeamPlansScreen({ route }: TeamPlansScreenProps): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useTodayDate();
  const weekStart = route.params?.weekStart ?? getWeekStart(today);
  const query = useWeekGrid(weekStart);
  const scrollProps = useScrollProps({ onRefresh: query.refetch, isPadded: false });
  const rows = query.data;
  const copyableRows = rows?.filter(({ hasPreviousPlan }) => hasPreviousPlan) ?? [];

  function renderItem({ item }: { item: GridItem }): ReactElement {
    return item === 'weekdays' ? (
      <View style={styles.weekdays}>
        <WeekdayLabels weekStart={weekStart} />
      </View>
    ) : (
      <RiderRow row={item} weekStart={weekStart} />
    );
  }

  const libraryButton = (
    <IconButton
      icon="library-outline"
      label={t('library.title')}
      onPress={() => navigation.navigate('WorkoutLibrary')}
    />
  );
  const copyButton = copyableRows.length > 0 && (
    <Button
      variant={copyableRows.some(({ status }) => status === null) ? 'primary' : 'secondary'}
      icon="copy-outline"
      label={t('editor.copyLastWeek')}
      onPress={() => navigation.navigate('CopyWeek', { weekStart })}
    />
  );

  return (
    <Screen
      header={<Header title={t('grid.title')} actions={libraryButton} />}
      footer={copyButton}
      isScrollable={false}
    >
      <View style={styles.switcher}>
        <WeekSwitcher
          weekStart={weekStart}
          onChange={(date) => navigation.navigate('TeamPlans', { weekStart: date })}
        />
      </View>
      {rows ? (
        <FlashList<GridItem>
          key={weekStart}
          {...scrollProps}
          data={['weekdays', ...rows]}
          keyExtractor={(item) => (item === 'weekdays' ? item : item.riderId)}
          getItemType={(item) => (item === 'weekdays' ? item : 'rider')}
          stickyHeaderIndices={STICKY_ITEM_INDICES}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<GridSummary weekStart={weekStart} rows={rows} />}
          renderItem={renderItem}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  switcher: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  weekdays: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
