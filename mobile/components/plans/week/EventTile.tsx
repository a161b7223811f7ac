import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { KIND_APPEARANCE } from '#mobile/components/calendar/kindAppearance.ts';
import { useEventLabels } from '#mobile/components/calendar/useEventLabels.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { joinLabels } from '#mobile/lib/i18n/joinLabels.ts';

/** An event in a rider's week. It opens the event's detail. */
export function EventTile({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { startTimeLabel, courseLabel } = useEventLabels(event);
  const { icon, tone } = KIND_APPEARANCE[event.kind];
  const { container, content } = useTheme().tones[tone];
  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[styles.tile, { backgroundColor: container }]}
    >
      <View style={styles.kind}>
        <Icon name={icon} size="xs" style={{ color: content }} />
        <Text variant="captionStrong" style={[styles.kindText, { color: content }]}>
          {joinLabels(t(`kinds.${event.kind}`), startTimeLabel)}
        </Text>
      </View>
      <Text variant="bodyStrong" numberOfLines={2}>
        {event.name}
      </Text>
      {courseLabel !== null && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {courseLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
  },
  kind: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  kindText: { flexShrink: 1 },
});
