import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { joinLabels } from '#mobile/lib/i18n/joinLabels.ts';

import { RsvpPill } from './RsvpPill.tsx';
import { useEventLabels } from './useEventLabels.ts';

interface EventSummaryProps {
  event: TeamEvent;
  /** Precedes the start time in the first line. */
  caption: string;
}

/** The text of an event's card. */
export function EventSummary({ event, caption }: EventSummaryProps): ReactNode {
  const { dayCount, startTimeLabel, courseLabel } = useEventLabels(event);
  return (
    <View style={styles.summary}>
      <Text variant="overline" color="onSurfaceTertiary">
        {joinLabels(caption, startTimeLabel)}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {event.name}
      </Text>
      {event.location !== '' && (
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
          {event.location}
        </Text>
      )}
      {courseLabel !== null && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {courseLabel}
        </Text>
      )}
      {dayCount >= 0 && <RsvpPill event={event} style={styles.answer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACING.xxs },
  answer: { marginTop: SPACING.xs },
});
