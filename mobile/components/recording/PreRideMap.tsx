import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@bunchline/core/contract/routes.ts';
import { getCourseSegments } from '@bunchline/core/geo/course.ts';
import { type Fix, isAccurateFix } from '@bunchline/core/recorder/fix.ts';
import { TrackMap } from '#mobile/components/map/TrackMap.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useLocationAccess, useWatchedFix } from '#mobile/lib/hooks/useRideReadiness.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import type { LocationAccess } from '#mobile/lib/native/location.ts';
import { canReceiveFixes } from '#mobile/lib/services/recording/locationAccess.ts';

import { useMapPadding } from './PanelOverMap.tsx';

const GPS_STATUS_ICONS = {
  off: { name: 'close-circle', color: 'onSurfaceVariant' },
  searching: { name: 'locate-outline', color: 'onSurfaceVariant' },
  weak: { name: 'warning', color: 'warning' },
  ready: { name: 'checkmark-circle', color: 'success' },
} as const;

function getGpsStatus(
  access: LocationAccess | null,
  fix: Fix | null,
): keyof typeof GPS_STATUS_ICONS {
  if (fix) {
    return isAccurateFix(fix) ? 'ready' : 'weak';
  }
  return access === null || canReceiveFixes(access) ? 'searching' : 'off';
}

/** The rider's position, the whole of `route` and the state of the GPS signal. */
export function PreRideMap({ route }: { route: Route | null }): ReactNode {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const padding = useMapPadding();
  const access = useLocationAccess();
  const fix = useWatchedFix(access);
  const status = getGpsStatus(access, fix);
  return (
    <>
      <TrackMap
        label={t('map.positionLabel')}
        emptyMessage={t('map.noPosition')}
        route={route ? getCourseSegments(route) : undefined}
        riderPosition={route ? null : fix}
        markers={route && fix ? [{ id: 'rider', kind: 'rider', position: fix }] : undefined}
        padding={padding}
        style={StyleSheet.absoluteFill}
      />
      <View accessible aria-live="polite" style={[styles.status, { top: padding.top }]}>
        <Icon {...GPS_STATUS_ICONS[status]} size="sm" />
        <Text variant="label">{t(`gps.${status}`)}</Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  status: {
    position: 'absolute',
    left: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceContainer,
    boxShadow: shadows.floating,
  },
}));
