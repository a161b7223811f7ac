import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon, type IconName } from '#mobile/components/ui/Icon.tsx';
import { LinkedText } from '#mobile/components/ui/LinkedText.tsx';
import { NameHeading } from '#mobile/components/ui/NameHeading.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { KIND_APPEARANCE } from './kindAppearance.ts';
import { useEventLabels } from './useEventLabels.ts';

function FactRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon name={icon} color="primary" />
      <Text selectable style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

/** An event's kind, countdown, name, start and location. */
export function EventFacts({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const { countdownLabel, startTimeLabel } = useEventLabels(event);

  return (
    <View style={styles.facts}>
      <View style={styles.pills}>
        <StatusPill {...KIND_APPEARANCE[event.kind]} label={t(`kinds.${event.kind}`)} />
        <StatusPill label={countdownLabel ?? t('periods.past')} />
      </View>
      <NameHeading name={event.name} />
      <FactRow icon="calendar-outline" text={formatDate(event.date, 'full')} />
      {startTimeLabel !== null && (
        <FactRow icon="time-outline" text={t('detail.start', { time: startTimeLabel })} />
      )}
      {event.location !== '' && <FactRow icon="location-outline" text={event.location} />}
    </View>
  );
}

export function EventNotes({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation('calendar');
  return (
    <Card style={styles.notes}>
      <Text role="heading" variant="overline" color="onSurfaceTertiary">
        {t('detail.notes')}
      </Text>
      <Text selectable>
        <LinkedText text={notes} />
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: { flexDirection: 'row', gap: SPACING.md },
  factText: { flex: 1 },
  notes: { gap: SPACING.xs },
});
