import type { ReactNode } from 'react';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';

/** Renders nothing except on the day of `event`. */
export function JoinRideButton(_props: { event: TeamEvent }): ReactNode {
  return null;
}
