import { CalendarScreen } from './CalendarScreen.tsx';
import { EventDetailScreen } from './EventDetailScreen.tsx';
import { EventFormScreen } from './EventFormScreen.tsx';

export const calendarScreens = {
  Calendar: { screen: CalendarScreen, linking: 'events' },
  EventDetail: { screen: EventDetailScreen, linking: 'events/:eventId' },
  EventForm: EventFormScreen,
};
