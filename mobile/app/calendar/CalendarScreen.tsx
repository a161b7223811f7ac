import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createCalendarRows,
  PERIODS,
  type CalendarRow,
  type Period,
} from '#mobile/components/calendar/calendarRows.ts';
import { CalendarStatus } from '#mobile/components/calendar/CalendarStatus.tsx';
import { EventCard } from '#mobile/components/calendar/EventCard.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { SegmentedControl } from '#mobile/components/ui/SegmentedControl.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useEventList } from '#mobile/lib/hooks/useEvents.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const canEdit = useIsCoach();
  const today = useTodayDate();
  const { events, query } = useEventList();
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  const [period, setPeriod] = useState<Period>('upcoming');
  const rows = createCalendarRows(events, period, today);

  function renderRow({ item }: { item: CalendarRow }): ReactElement {
    return (
      <View style={styles.row}>
        {item.type === 'month' ? (
          <SectionHeader title={formatMonth(item.month)} />
        ) : (
          <EventCard event={item.event} />
        )}
      </View>
    );
  }

  const addButton = canEdit && (
    <IconButton
      icon="add"
      variant="primary"
      label={t('add')}
      onPress={() => navigation.navigate('EventForm', { event: null })}
    />
  );

  return (
    <Screen header={<Header title={t('title')} actions={addButton} />} isScrollable={false}>
      <SegmentedControl
        label={t('period')}
        options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
        style={styles.periods}
      />
      <FlashList
        // Each period starts at the top.
        key={period}
        {...scrollProps}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        // Otherwise an event that is added before the first row stays above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          <CalendarStatus query={query} period={period} isEmpty={rows.length === 0} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
  row: { paddingBottom: SPACING.md },
});
