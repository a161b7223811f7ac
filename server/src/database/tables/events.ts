import type { Rsvp, TeamEvent } from '@bunchline/core/contract/events.ts';

export interface EventTables {
  /** Every id that was ever created. */
  eventIds: {
    id: string;
    teamId: string;
  };
  events: Omit<TeamEvent, 'route' | 'rsvps'>;
  eventRsvps: Rsvp & { eventId: string; answeredAt: Date };
}
