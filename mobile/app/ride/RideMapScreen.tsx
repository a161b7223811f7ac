import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Position } from '@bunchline/core/geo/haversine.ts';
import { FloatingHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { TrackMap } from '#mobile/components/map/TrackMap.tsx';
import { SIZES } from '#mobile/constants/tokens.ts';

export function RideMapScreen({ route }: StaticScreenProps<{ track: Position[][] }>): ReactNode {
  const { t } = useTranslation('rides');
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<FloatingHeader />} isScrollable={false}>
      <TrackMap
        isInteractive
        label={t('map.label')}
        track={route.params.track}
        padding={{ top: insets.top + SIZES.header, bottom: insets.bottom }}
        style={StyleSheet.absoluteFill}
      />
    </Screen>
  );
}
