import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCourseSegments } from '@bunchline/core/geo/course.ts';
import type { Position } from '@bunchline/core/geo/haversine.ts';
import { createTeammateMarker } from '#mobile/components/groupRide/createTeammateMarker.ts';
import { TrackMap } from '#mobile/components/map/TrackMap.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useIsScreenVisible } from '#mobile/lib/hooks/useIsScreenVisible.ts';
import { useLiveRiders } from '#mobile/lib/hooks/useLiveRiders.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import type { RecordingService } from '#mobile/lib/services/recording/recordingService.ts';

import { useMapPadding } from './PanelOverMap.tsx';

interface MapContent {
  track: Position[][];
  riderPosition: Position | null;
}

function readMapContent({ getTrack, store }: RecordingService): MapContent {
  return { track: getTrack(), riderPosition: store.getState().latestFix };
}

/** Updates only while the screen is visible, because iOS rebuilds the whole line each time. */
function useMapContent(): MapContent {
  const { recording } = useAccount();
  const isVisible = useIsScreenVisible();
  const [content, setContent] = useState(() => readMapContent(recording));

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    return recording.store.subscribe(({ latestFix }) => {
      if (latestFix !== content.riderPosition) {
        setContent(readMapContent(recording));
      }
    });
  }, [content, isVisible, recording]);

  return content;
}

export function LiveRideMap({ isInteractive }: { isInteractive: boolean }): ReactNode {
  const { t } = useTranslation('recording');
  const content = useMapContent();
  const route = useRecording((state) => state.route);
  const { teammates } = useLiveRiders();
  return (
    <TrackMap
      {...content}
      route={route ? getCourseSegments(route) : undefined}
      markers={teammates.map(createTeammateMarker)}
      label={t('map.rideLabel')}
      emptyMessage={t('map.noPosition')}
      isInteractive={isInteractive}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function UnsavedRideMap(): ReactNode {
  const { t } = useTranslation('recording');
  const { track } = useMapContent();
  const padding = useMapPadding();
  return (
    <TrackMap
      track={track}
      label={t('map.rideLabel')}
      emptyMessage={t('map.noTrack')}
      padding={padding}
      style={StyleSheet.absoluteFill}
    />
  );
}
