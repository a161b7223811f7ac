import type { ReactNode } from 'react';

export function RidingNowCard(): ReactNode {
  return null;
}
