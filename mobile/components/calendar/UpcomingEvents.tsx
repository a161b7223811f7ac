import type { ReactNode } from 'react';

export function UpcomingEvents(): ReactNode {
  return null;
}
