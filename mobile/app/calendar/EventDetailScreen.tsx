import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventCourse, RideCourseButton } from '#mobile/components/calendar/EventCourse.tsx';
import { EventFacts, EventNotes } from '#mobile/components/calendar/EventFacts.tsx';
import { EventMenu } from '#mobile/components/calendar/EventMenu.tsx';
import { EventSyncNotice } from '#mobile/components/calendar/EventSyncNotice.tsx';
import { RsvpCard } from '#mobile/components/calendar/RsvpCard.tsx';
import { JoinRideButton } from '#mobile/components/groupRide/JoinRideButton.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { getErrorCode } from '#mobile/lib/errors.ts';
import { useEvent } from '#mobile/lib/hooks/useEvents.ts';
import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

export function EventDetailScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const canEdit = useIsCoach();
  const today = useTodayDate();
  const { event, query } = useEvent(route.params.eventId);

  if (!event) {
    return (
      <Screen header={<Header title={t('title')} />}>
        {getErrorCode(query.error) === 'event_deleted' ? (
          <EmptyState
            icon="calendar-clear-outline"
            tone="neutral"
            title={t('deletedTitle')}
            message={t('deletedMessage')}
            action={{
              label: t('openCalendar'),
              onPress: () => navigation.dispatch(StackActions.popTo('Calendar')),
            }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const { routeId, outboxEntry } = event;
  const addCourseAction = {
    label: t('addCourse'),
    onPress: () => navigation.navigate('EventForm', { event }),
  };
  const courseButton = routeId !== null && <RideCourseButton routeId={routeId} />;
  return (
    <Screen
      header={<Header title={t('title')} actions={canEdit && <EventMenu event={event} />} />}
      footer={event.date === today ? <JoinRideButton event={event} /> : courseButton}
    >
      {outboxEntry && <EventSyncNotice entry={outboxEntry} />}
      <EventFacts event={event} />
      <RsvpCard event={event} />
      {event.notes !== '' && <EventNotes notes={event.notes} />}
      {routeId === null ? (
        <Notice
          tone="neutral"
          icon="map-outline"
          message={t('noCourse')}
          action={canEdit ? addCourseAction : undefined}
        />
      ) : (
        <EventCourse routeId={routeId} />
      )}
    </Screen>
  );
}
