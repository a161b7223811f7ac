import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventMessageCard } from '@bunchline/core/contract/messageCards.ts';
import { KIND_APPEARANCE } from '#mobile/components/calendar/kindAppearance.ts';
import { RsvpControl } from '#mobile/components/calendar/RsvpControl.tsx';
import { useEventLabels } from '#mobile/components/calendar/useEventLabels.ts';
import { JoinRideButton } from '#mobile/components/groupRide/JoinRideButton.tsx';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useEventList } from '#mobile/lib/hooks/useEvents.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { joinLabels } from '#mobile/lib/i18n/joinLabels.ts';

import { CardHeading } from './CardHeading.tsx';

interface EventCardContentProps {
  card: EventMessageCard;
  onLongPress?: () => void;
}

export function EventCardContent({ card, onLongPress }: EventCardContentProps): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const event = useEventList().events.find(({ id }) => id === card.id);
  const { dayCount, startTimeLabel } = useEventLabels({ ...card, route: null });
  const isUpcoming = dayCount >= 0;
  const isDeleted = card.status === 'deleted';
  const { icon, tone } = KIND_APPEARANCE[card.eventKind];
  const deletionLabel = t(isUpcoming ? 'card.cancelled' : 'card.removed');
  const dayLabel = dayCount === 0 ? t('countdown.today') : formatDate(card.date, 'weekdayDayMonth');

  return (
    <>
      <Touchable
        feedback="fade"
        onPress={() => navigation.navigate('EventDetail', { eventId: card.id })}
        onLongPress={onLongPress}
        style={styles.summary}
      >
        <CardHeading
          leading={<IconAvatar icon={icon} tone={isDeleted ? 'neutral' : tone} />}
          caption={isDeleted ? deletionLabel : t(`kinds.${card.eventKind}`)}
          title={card.title}
          isDeleted={isDeleted}
        />
        <View>
          <View style={styles.start}>
            <Text variant="label">{joinLabels(dayLabel, startTimeLabel)}</Text>
            {isUpcoming && card.status === 'updated' && (
              <StatusPill tone="warning" label={t('card.updated')} />
            )}
          </View>
          {card.location !== '' && (
            <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
              {card.location}
            </Text>
          )}
        </View>
      </Touchable>
      {event && isUpcoming && !isDeleted && (
        <>
          <RsvpControl event={event} />
          <JoinRideButton event={event} isInCard />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  start: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
