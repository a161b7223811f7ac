import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listAttendeeIds } from '@bunchline/core/contract/events.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Divider } from '#mobile/components/ui/Divider.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';
import type { LocalEvent } from '#mobile/lib/services/events/localEvents.ts';

import { RsvpControl } from './RsvpControl.tsx';
import { RsvpList } from './RsvpList.tsx';

const MAX_AVATAR_COUNT = 3;

/** The user's answer and the way to everyone's. A past event has only the list. */
export function RsvpCard({ event }: { event: LocalEvent }): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'rsvp' });
  const getName = useMemberNames();
  const isUpcoming = event.date >= useTodayDate();
  const [isListOpen, setIsListOpen] = useState(false);
  if (!isUpcoming && event.rsvps.length === 0) {
    return null;
  }

  const avatars = listAttendeeIds(event)
    .slice(0, MAX_AVATAR_COUNT)
    .map((userId) => <Avatar key={userId} name={getName(userId)} size="xs" />);
  return (
    <Card isPadded={false}>
      {isUpcoming && (
        <>
          <View style={styles.question}>
            <Text role="heading" variant="headline">
              {t('question')}
            </Text>
            <RsvpControl event={event} />
          </View>
          <Divider />
        </>
      )}
      <ListRow
        title={t('showAnswers')}
        subtitle={t('answerCount', { count: event.rsvps.length })}
        trailing={<View style={styles.avatars}>{avatars}</View>}
        hasSeparator={false}
        onPress={() => setIsListOpen(true)}
      />
      <Sheet
        isVisible={isListOpen}
        title={t('answers')}
        subtitle={event.name}
        onClose={() => setIsListOpen(false)}
      >
        <RsvpList event={event} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.md, padding: SPACING.lg },
  avatars: { flexDirection: 'row', gap: SPACING.xxs },
});
