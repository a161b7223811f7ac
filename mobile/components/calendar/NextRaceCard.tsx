import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { EventSummary } from './EventSummary.tsx';
import { HomeEventCard } from './HomeEventCard.tsx';
import { useEventLabels } from './useEventLabels.ts';

const COUNTDOWN_SIZE = 84;

export function NextRaceCard({ race }: { race: TeamEvent }): ReactNode {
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

const useStyles = createThemedStyles(({ colors }) => ({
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
