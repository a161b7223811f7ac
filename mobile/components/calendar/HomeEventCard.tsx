import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { JoinRideButton } from '#mobile/components/groupRide/JoinRideButton.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

interface HomeEventCardProps {
  event: TeamEvent;
  /** The content of the row that opens the event. */
  children: ReactNode;
}

/** An event on Home, which can be joined from there on its day. */
export function HomeEventCard({ event, children }: HomeEventCardProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        feedback="fade"
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={styles.row}
      >
        {children}
      </Touchable>
      <JoinRideButton event={event} isInCard />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
