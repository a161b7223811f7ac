import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCourseSegments } from '@bunchline/core/geo/course.ts';
import { getGroupId } from '@bunchline/core/groupRide/liveRiders.ts';
import { createTeammateMarker } from '#mobile/components/groupRide/createTeammateMarker.ts';
import { GapList } from '#mobile/components/groupRide/GapList.tsx';
import { JoinRideButton } from '#mobile/components/groupRide/JoinRideButton.tsx';
import { SharingRows } from '#mobile/components/groupRide/SharingRows.tsx';
import { TellTeamButton } from '#mobile/components/groupRide/TellTeamButton.tsx';
import { useGroupDetails } from '#mobile/components/groupRide/useGroupDetails.ts';
import { useSharingStatus } from '#mobile/components/groupRide/useSharingStatus.ts';
import { FloatingHeader, Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import type { MapMarker } from '#mobile/components/map/MarkerSymbol.tsx';
import { TrackMap } from '#mobile/components/map/TrackMap.tsx';
import { PanelOverMap, useMapPadding } from '#mobile/components/recording/PanelOverMap.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { NameHeading } from '#mobile/components/ui/NameHeading.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import { useLiveRiders, useOwnRider } from '#mobile/lib/hooks/useLiveRiders.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import { isRideInProgress } from '#mobile/lib/services/recording/recordingState.ts';

const MAP_HEIGHT_FRACTION = 0.38;

/** Says why the team cannot see a rider who has a connection. */
function SharingNotice(): ReactNode {
  const { t } = useTranslation('groupRide');
  const { status, icon, tone } = useSharingStatus();
  return (
    status !== 'visible' &&
    status !== 'offline' && (
      <Notice tone={tone} icon={icon} message={t(`status.${status}.message`)} />
    )
  );
}

export function LiveGroupScreen(props: StaticScreenProps<{ groupId: string }>): ReactNode {
  const { t } = useTranslation('groupRide');
  const padding = useMapPadding();
  const isOnline = useIsOnline();
  const isRiding = useRecording((ride) => isRideInProgress(ride.status) && !ride.details?.isIndoor);
  const ownRider = useOwnRider();
  const { teammates, query } = useLiveRiders();
  const riders = (ownRider ? [...teammates, ownRider] : teammates).filter(
    (rider) => getGroupId(rider) === props.route.params.groupId,
  );
  const { event, route, name, summary } = useGroupDetails(riders);
  const isUpdating = isOnline && !query.isError;

  if (riders.length === 0 && !isRiding) {
    return (
      <Screen header={<Header title={t('ridingNow.title')} />}>
        {query.isSuccess ? (
          <EmptyState
            icon="radio-outline"
            tone="neutral"
            title={t('group.emptyTitle')}
            message={t('group.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const markers = riders.map((rider): MapMarker =>
    rider === ownRider
      ? { id: 'rider', kind: 'rider', position: rider }
      : createTeammateMarker(rider),
  );
  const map = (
    <>
      <TrackMap
        label={t('group.mapLabel')}
        route={route && getCourseSegments(route)}
        markers={markers}
        focusPositions={riders}
        // The extra space keeps the riders clear of the back button.
        padding={{ ...padding, top: padding.top + SPACING.xxl }}
        isInteractive
        style={StyleSheet.absoluteFill}
      />
      <FloatingHeader />
    </>
  );
  return (
    <PanelOverMap
      map={map}
      mapHeightFraction={MAP_HEIGHT_FRACTION}
      footer={isRiding ? <TellTeamButton /> : event && <JoinRideButton event={event} />}
    >
      <View>
        <NameHeading name={name} />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {summary}
        </Text>
      </View>
      {!isUpdating && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('group.notUpdating')} />
      )}
      {isRiding && <SharingNotice />}
      {riders.length > 0 && <GapList riders={riders} />}
      {isRiding && (
        <ListGroup>
          <SharingRows />
        </ListGroup>
      )}
    </PanelOverMap>
  );
}
