import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listAttendedEvents } from '@bunchline/core/plans/agenda.ts';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useEventList } from '#mobile/lib/hooks/useEvents.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { findNextRace } from './calendarRows.ts';
import { DateTile } from './DateTile.tsx';
import { EventSummary } from './EventSummary.tsx';
import { HomeEventCard } from './HomeEventCard.tsx';

const MAX_EVENT_COUNT = 3;

/** Home's section with the next events that the user is going to. The next race has its own. */
export function UpcomingEvents(): ReactNode {
  const { t } = useTranslation('calendar');
  const { userId } = useAccount();
  const today = useTodayDate();
  const { events } = useEventList();
  const nextRace = findNextRace(events, today);
  const upcomingEvents = listAttendedEvents(events, userId)
    .filter((event) => event.date >= today && event !== nextRace)
    .slice(0, MAX_EVENT_COUNT);

  return (
    upcomingEvents.length > 0 && (
      <View style={styles.section}>
        <SectionHeader title={t('upcoming')} />
        {upcomingEvents.map((event) => (
          <HomeEventCard key={event.id} event={event}>
            <DateTile event={event} captionStyle="monthShort" />
            <EventSummary event={event} caption={t(`kinds.${event.kind}`)} />
          </HomeEventCard>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
