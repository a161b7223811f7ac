import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfilePoint, Route } from '@bunchline/core/contract/routes.ts';
import { getProfilePointAt } from '@bunchline/core/geo/course.ts';
import { ProfileStrip } from '#mobile/components/routes/ProfileStrip.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { MAX_FONT_SCALE, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import type { Measurement } from '#mobile/lib/i18n/measurementFormatters.ts';

import { StatusBand } from './StatusBand.tsx';

const STATUS_ICONS = { offRoute: 'warning', wrongWay: 'arrow-undo', finished: 'flag' } as const;
const COMPACT_HEIGHT = 42;
const LARGE_PROFILE_HEIGHT = 60;

function useRouteDistanceM(): number {
  return useRecording((state) => state.routeProgress?.distanceM ?? 0);
}

interface FigureProps extends Measurement {
  label: string;
  caption: string;
  isLarge: boolean;
}

function Figure({ label, caption, value, unit, text, isLarge }: FigureProps): ReactNode {
  const { t } = useTranslation('recording');
  return (
    <View
      accessible
      aria-label={t('tiles.spokenValue', { label, value: text })}
      style={styles.figure}
    >
      <Text
        variant={isLarge ? 'figureLarge' : 'figure'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {`${unit} ${caption}`}
      </Text>
    </View>
  );
}

interface RouteStripProps {
  route: Route;
  /** Puts the profile below full-size figures, instead of between small ones. */
  isLarge: boolean;
}

function DistanceToGo({ route, isLarge }: RouteStripProps): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDistance } = useFormatters();
  const distanceM = useRouteDistanceM();
  return (
    <Figure
      label={t('route.distanceToGo')}
      caption={t('route.toGo')}
      {...formatDistance(route.distanceM - distanceM)}
      isLarge={isLarge}
    />
  );
}

function AscentToGo({ route: { ascentM, profile }, isLarge }: RouteStripProps): ReactNode {
  const { t } = useTranslation('guide');
  const { formatElevation } = useFormatters();
  const distanceM = useRouteDistanceM();
  if (ascentM === null || profile === null) {
    return null;
  }
  return (
    <Figure
      label={t('route.ascentToGo')}
      caption={t('route.toClimb')}
      {...formatElevation(ascentM - getProfilePointAt(profile, distanceM).ascentM)}
      isLarge={isLarge}
    />
  );
}

function LiveProfile({ profile, height }: { profile: ProfilePoint[]; height: number }): ReactNode {
  return <ProfileStrip profile={profile} positionM={useRouteDistanceM()} height={height} />;
}

/** What is left of the route. Its status takes the profile's area, so the tiles stay still. */
export function RouteStrip({ route, isLarge }: RouteStripProps): ReactNode {
  const { t } = useTranslation('guide');
  const status = useRecording((state) => state.routeProgress?.status ?? 'approaching');
  const height = isLarge ? LARGE_PROFILE_HEIGHT : COMPACT_HEIGHT;
  const profile = route.profile && <LiveProfile profile={route.profile} height={height} />;
  const statusBand =
    status === 'approaching' || status === 'onRoute' ? null : (
      <StatusBand
        label={t(`route.${status}`)}
        icon={STATUS_ICONS[status]}
        isWarning={status !== 'finished'}
        style={[styles.growing, { height }]}
      />
    );
  const figures = (
    <View style={[styles.row, isLarge && styles.largeRow]}>
      <DistanceToGo route={route} isLarge={isLarge} />
      {!isLarge && profile && <View style={styles.fill}>{profile}</View>}
      <AscentToGo route={route} isLarge={isLarge} />
    </View>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      {isLarge && figures}
      {statusBand ?? (isLarge ? profile : figures)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0.5 },
  growing: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  largeRow: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  fill: { flex: 1 },
  figure: { alignItems: 'center' },
  // Digits have no descenders, so their line can overlap its neighbours.
  value: { marginVertical: -SPACING.xs },
});
