import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Route } from '@bunchline/core/contract/routes.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

import { ClimbList } from './ClimbList.tsx';
import { CourseExplorer } from './CourseExplorer.tsx';
import { CourseStats } from './CourseStats.tsx';

/** The map and the profile fit on the screen together, also on a small phone. */
const MAP_HEIGHT_FRACTION = 0.3;

/** Statistics, map, profile and climbs, as children of a padded `Screen`. */
export function CourseOverview({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const height = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  return (
    <>
      <CourseStats course={route} />
      <Card isPadded={false}>
        <CourseExplorer key={route.id} course={route} mapProps={{ style: { height } }} />
        <View style={styles.expand}>
          <IconButton
            icon="expand-outline"
            variant="glass"
            label={t('map.expand')}
            onPress={() => navigation.navigate('RouteMap', { routeId: route.id })}
          />
        </View>
      </Card>
      {route.climbs.length > 0 && <ClimbList climbs={route.climbs} />}
    </>
  );
}

const styles = StyleSheet.create({
  expand: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
