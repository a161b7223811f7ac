import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useStravaStatus } from '#mobile/lib/hooks/useStrava.ts';
import { rideUploadChoices } from '#mobile/lib/stores/rideUploadChoices.ts';

/** Overrides auto-upload for one unsaved ride. */
export function UploadSwitch({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation('strava', { keyPrefix: 'upload' });
  const { autoUpload, stravaConnected } = useCurrentUser();
  const status = useStravaStatus().data;
  const isChecked = useStore(rideUploadChoices, (choices) => choices[rideId] ?? autoUpload);
  // Offline, the status may never have been fetched.
  const canUpload = status ? status.connection?.canUpload : stravaConnected;
  return (
    canUpload && (
      <ListGroup>
        <ListRow
          icon="cloud-upload-outline"
          title={t('action')}
          subtitle={t('switchDetails')}
          accessory="switch"
          isChecked={isChecked}
          onPress={() => rideUploadChoices.setState({ [rideId]: !isChecked })}
        />
      </ListGroup>
    )
  );
}
