import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useRoute } from '#mobile/lib/hooks/useRoutes.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';
import { isRideInProgress } from '#mobile/lib/services/recording/recordingState.ts';
import { RIDE_TAB_PATH } from '#mobile/lib/services/recording/rideNotifications.ts';

interface JoinRideButtonProps {
  event: TeamEvent;
  /** True where joining is not the main action of the screen. */
  isInCard?: boolean;
}

/** Loads the course as soon as it is shown, so that joining also works without a connection. */
function JoinButton({ event, isInCard }: JoinRideButtonProps): ReactNode {
  const { t } = useTranslation('groupRide', { keyPrefix: 'join' });
  const { groupRide, links, recording } = useAccount();
  const { showToast } = useToast();
  const { route = null, query } = useRoute(event.routeId);

  function joinRide(): void {
    const { status, details } = recording.store.getState();
    links.openPath(RIDE_TAB_PATH);
    if (details && (details.isIndoor || !isRideInProgress(status))) {
      showToast(t('otherRide'), 'info');
      return;
    }
    void groupRide.joinEvent(event, route);
    if (event.routeId !== null && !route) {
      showToast(t('courseMissing'), 'info');
    }
  }

  return (
    <Button
      label={t('label')}
      icon="people"
      variant={isInCard ? 'secondary' : 'primary'}
      size={isInCard ? 'medium' : 'large'}
      isLoading={query.isLoading && query.failureCount === 0}
      onPress={joinRide}
    />
  );
}

/** Renders nothing except on the day of `event`. */
export function JoinRideButton(props: JoinRideButtonProps): ReactNode {
  return useTodayDate() === props.event.date && <JoinButton {...props} />;
}
