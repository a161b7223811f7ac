import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Course, ProfilePoint } from '@bunchline/core/contract/routes.ts';
import { getCourseSegments, getPositionAt } from '@bunchline/core/geo/course.ts';
import { TrackMap } from '#mobile/components/map/TrackMap.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

import { ElevationProfile } from './ElevationProfile.tsx';

interface CourseExplorerProps {
  course: Course;
  mapProps: Pick<ComponentProps<typeof TrackMap>, 'style' | 'padding' | 'isInteractive'>;
}

/** The map above the profile. The point that is selected on the profile is marked on the map. */
export function CourseExplorer({ course, mapProps }: CourseExplorerProps): ReactNode {
  const { t } = useTranslation('routes');
  const [selectedPoint, setSelectedPoint] = useState<ProfilePoint>();
  return (
    <>
      <TrackMap
        {...mapProps}
        label={t('map.label')}
        route={getCourseSegments(course)}
        cursorPosition={selectedPoint && getPositionAt(course.points, selectedPoint.distanceM)}
      />
      <View style={styles.profile}>
        {course.profile ? (
          <ElevationProfile
            profile={course.profile}
            selectedPoint={selectedPoint}
            onSelect={setSelectedPoint}
          />
        ) : (
          <Notice
            tone="neutral"
            title={t('profile.missingTitle')}
            message={t('profile.missingMessage')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ profile: { gap: SPACING.md, padding: SPACING.lg } });
