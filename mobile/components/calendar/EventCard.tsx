import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TrackThumbnail } from '#mobile/components/map/TrackThumbnail.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import type { LocalEvent } from '#mobile/lib/services/events/localEvents.ts';

import { DateTile } from './DateTile.tsx';
import { EventSummary } from './EventSummary.tsx';

/** On a narrower screen, or with larger text, the name needs the thumbnail's space. */
const MIN_WIDTH_FOR_THUMBNAIL = 360;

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
        <DateTile event={event} captionStyle="weekdayShort" />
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
});
