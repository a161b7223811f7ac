import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useEventList } from '#mobile/lib/hooks/useEvents.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { findNextRace } from './calendarRows.ts';
import { EventSummary } from './EventSummary.tsx';
import { HomeEventCard } from './HomeEventCard.tsx';
import { useCanEditEvents } from './useCanEditEvents.ts';
import { useEventLabels } from './useEventLabels.ts';

const COUNTDOWN_SIZE = 84;

function RaceCountdown({ race }: { race: TeamEvent }): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'nextRace' });
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { dayCount } = useEventLabels(race);
  const isToday = dayCount === 0;

  return (
    <HomeEventCard event={race}>
      <View style={styles.countdown}>
        {isToday ? (
          <Icon name="flag" size="xl" color="onPrimary" style={styles.flag} />
        ) : (
          <Text variant="figureLarge" color="onPrimary">
            {dayCount}
          </Text>
        )}
        <Text variant="captionStrong" color="onPrimary">
          {isToday ? t('raceDay') : t('days', { count: dayCount })}
        </Text>
      </View>
      <EventSummary event={race} caption={formatDate(race.date, 'weekdayDayMonth')} />
    </HomeEventCard>
  );
}

function NoRaceRow(): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'nextRace' });
  const navigation = useNavigation();
  const canEdit = useCanEditEvents();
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

/** Home's section with the countdown to the team's next race. Group rides are not counted. */
export function NextRaceCard(): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'nextRace' });
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useTodayDate();
  const { events, query } = useEventList();
  const race = findNextRace(events, today);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('title')}
        action={{ label: t('openCalendar'), onPress: () => navigation.navigate('Calendar') }}
      />
      {race ? (
        <RaceCountdown race={race} />
      ) : (
        <Card isPadded={false}>{query.data ? <NoRaceRow /> : <QueryFallback query={query} />}</Card>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.md },
  countdown: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: COUNTDOWN_SIZE,
    minHeight: COUNTDOWN_SIZE,
    padding: SPACING.sm,
    borderRadius: RADII.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.primary,
  },
  flag: { marginVertical: SPACING.sm },
}));
