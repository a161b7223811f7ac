import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Climb } from '@bunchline/core/contract/routes.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { getGradeColor } from './profileDrawing.ts';
import { useGradeFormatter } from './useGradeFormatter.ts';

const COLLAPSED_CLIMB_COUNT = 5;

function ClimbRow({ climb }: { climb: Climb }): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'climbs' });
  const { formatDistance, formatElevation } = useFormatters();
  const formatGrade = useGradeFormatter();
  return (
    <ListRow
      leading={
        <View style={[styles.swatch, { backgroundColor: getGradeColor(climb.avgGradePct) }]} />
      }
      title={t('description', {
        length: formatDistance(climb.lengthM).text,
        grade: formatGrade(climb.avgGradePct).text,
      })}
      subtitle={t('details', {
        start: formatDistance(climb.startM).text,
        maxGrade: formatGrade(climb.maxGradePct).text,
      })}
      value={t('gain', { gain: formatElevation(climb.gainM).text })}
    />
  );
}

export function ClimbList({ climbs }: { climbs: Climb[] }): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'climbs' });
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleClimbs = isExpanded ? climbs : climbs.slice(0, COLLAPSED_CLIMB_COUNT);
  return (
    <ListGroup title={t('title')}>
      {visibleClimbs.map((climb) => (
        <ClimbRow key={climb.startM} climb={climb} />
      ))}
      {visibleClimbs.length < climbs.length && (
        <Button
          variant="text"
          label={t('showAll', { count: climbs.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SPACING.sm, height: SPACING.xxl, borderRadius: RADII.full },
});
