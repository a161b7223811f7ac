import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listAttendedEvents } from '@bunchline/core/plans/agenda.ts';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useEventList } from '#mobile/lib/hooks/useEvents.ts';
import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { findNextRace } from './calendarRows.ts';
import { DateTile } from './DateTile.tsx';
import { EventSummary } from './EventSummary.tsx';
import { HomeEventCard } from './HomeEventCard.tsx';
import { NextRaceCard } from './NextRaceCard.tsx';

const MAX_ATTENDED_EVENT_COUNT = 2;

function NoRaceRow(): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'nextRace' });
  const navigation = useNavigation();
  const canEdit = useIsCoach();
  return (
    <ListRow
      title={t('none')}
      subtitle={canEdit ? t('noneForCoach') : t('noneForRider')}
      leading={<IconAvatar icon="flag-outline" />}
      hasSeparator={false}
      onPress={canEdit ? () => navigation.navigate('EventForm', { event: null }) : undefined}
    />
  );
}

/** Home's section with the team's next race and the next events that the user is going to. */
export function UpcomingEvents(): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const today = useTodayDate();
  const { events, query } = useEventList();
  const nextRace = findNextRace(events, today);
  const attendedEvents = listAttendedEvents(events, userId)
    .filter((event) => event.date >= today && event !== nextRace)
    .slice(0, MAX_ATTENDED_EVENT_COUNT);
  const shownEvents = events.filter(
    (event) => event === nextRace || attendedEvents.includes(event),
  );

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('home.title')}
        action={{ label: t('home.openCalendar'), onPress: () => navigation.navigate('Calendar') }}
      />
      {shownEvents.map((event) =>
        event === nextRace ? (
          <NextRaceCard key={event.id} race={event} />
        ) : (
          <HomeEventCard key={event.id} event={event}>
            <DateTile event={event} captionStyle="monthShort" />
            <EventSummary event={event} caption={t(`kinds.${event.kind}`)} />
          </HomeEventCard>
        ),
      )}
      {!nextRace && (
        <Card isPadded={false}>{query.data ? <NoRaceRow /> : <QueryFallback query={query} />}</Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
