import type { EventKind } from '@bunchline/core/contract/events.ts';
import type { IconName } from '#mobile/components/ui/Icon.tsx';
import type { Tone } from '#mobile/constants/theme.ts';

export const KIND_APPEARANCE: Record<EventKind, { icon: IconName; tone: Tone }> = {
  race: { icon: 'flag-outline', tone: 'primary' },
  group_ride: { icon: 'people-outline', tone: 'info' },
};
