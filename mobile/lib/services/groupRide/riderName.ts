import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';
import { i18n } from '#mobile/lib/i18n/index.ts';

export function getRiderName({ displayName }: LiveRider): string {
  return displayName ?? i18n.t('groupRide:unnamedRider');
}
