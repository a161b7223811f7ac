import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TrackThumbnail } from '#mobile/components/map/TrackThumbnail.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import type { LocalEvent } from '#mobile/lib/services/events/localEvents.ts';

import { EventSummary } from './EventSummary.tsx';
import { KIND_STYLES } from './kindStyles.ts';
import { useEventLabels } from './useEventLabels.ts';

/** On a narrower screen, or with larger text, the name needs the thumbnail's space. */
const MIN_WIDTH_FOR_THUMBNAIL = 360;

function DateTile({ event }: { event: LocalEvent }): ReactNode {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const { colors, tones } = useTheme();
  const { dayCount } = useEventLabels(event);
  const isToday = dayCount === 0;
  const tone = tones[dayCount < 0 ? 'neutral' : KIND_STYLES[event.kind].tone];
  const color = isToday ? colors.onPrimary : tone.content;

  return (
    <View style={[styles.tile, { backgroundColor: isToday ? tone.content : tone.container }]}>
      <Text variant="captionStrong" style={{ color }}>
        {isToday ? t('countdown.today') : formatDate(event.date, 'weekdayShort')}
      </Text>
      <Text variant="figure" style={{ color }}>
        {formatDate(event.date, 'dayOfMonth')}
      </Text>
    </View>
  );
}

/** An event under its month's heading. It opens the event's detail. */
export function EventCard({ event }: { event: LocalEvent }): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnailSpace = width / fontScale >= MIN_WIDTH_FOR_THUMBNAIL;
  const { route, outboxEntry } = event;

  return (
    <Card onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <View style={styles.row}>
        <DateTile event={event} />
        <EventSummary event={event} caption={t(`kinds.${event.kind}`)} />
        {route && hasThumbnailSpace && <TrackThumbnail track={route.outline} />}
      </View>
      {outboxEntry &&
        (outboxEntry.errorCode === null ? (
          <StatusPill icon="cloud-upload-outline" label={t('sync.pending')} />
        ) : (
          <StatusPill icon="alert-circle-outline" tone="error" label={t('sync.failed')} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    alignItems: 'center',
    minWidth: SIZES.field,
    padding: SPACING.sm,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
  },
});
