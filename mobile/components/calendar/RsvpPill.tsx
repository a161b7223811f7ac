import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  findRsvpStatus,
  listAttendeeIds,
  type RsvpStatus,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';
import type { IconName } from '#mobile/components/ui/Icon.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import type { Tone } from '#mobile/constants/theme.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

const STATUS_APPEARANCE: Record<RsvpStatus, { icon: IconName; tone: Tone }> = {
  going: { icon: 'checkmark', tone: 'success' },
  maybe: { icon: 'help', tone: 'warning' },
  no: { icon: 'close', tone: 'neutral' },
};

interface RsvpPillProps {
  event: TeamEvent;
  style?: StyleProp<ViewStyle>;
}

/** The user's own answer, if there is one. */
export function RsvpPill({ event, style }: RsvpPillProps): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'rsvp.own' });
  const status = findRsvpStatus(event, useAccount().userId);
  if (!status) {
    return null;
  }
  const label =
    status === 'going' ? t('going', { count: listAttendeeIds(event).length - 1 }) : t(status);
  return <StatusPill {...STATUS_APPEARANCE[status]} label={label} style={style} />;
}
