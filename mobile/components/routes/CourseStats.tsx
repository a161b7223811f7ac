import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Course } from '@bunchline/core/contract/routes.ts';
import { Stat } from '#mobile/components/ui/Stat.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { useGradeFormatter } from './useGradeFormatter.ts';

/** Without elevation data, only the distance is shown. */
export function CourseStats({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'stats' });
  const { formatDistance, formatElevation } = useFormatters();
  const formatGrade = useGradeFormatter();
  return (
    <View style={styles.row}>
      <Stat label={t('distance')} {...formatDistance(course.distanceM)} />
      {course.profile && (
        <>
          <Stat label={t('ascent')} {...formatElevation(course.ascentM)} />
          <Stat label={t('maxGrade')} {...formatGrade(course.maxGradePct)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.xs },
});
