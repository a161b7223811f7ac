import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Route } from '@bunchline/core/contract/routes.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { CourseOverview } from '#mobile/components/routes/CourseOverview.tsx';
import { FailedRouteChanges } from '#mobile/components/routes/FailedRouteChanges.tsx';
import { RouteExports } from '#mobile/components/routes/RouteExports.tsx';
import { RouteMenu } from '#mobile/components/routes/RouteMenu.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { NameHeading } from '#mobile/components/ui/NameHeading.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { usePrepareRide } from '#mobile/lib/hooks/usePrepareRide.ts';
import { useRoute } from '#mobile/lib/hooks/useRoutes.ts';

function RouteHeading({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation('routes');
  const getName = useMemberNames();
  const name = route.ownerId && getName(route.ownerId);
  const date = useFormatters().formatDate(route.createdAt);
  return (
    <View>
      <NameHeading name={route.name} />
      <Text variant="bodySmall" color="onSurfaceTertiary">
        {name ? t('detail.origin', { name, date }) : date}
      </Text>
    </View>
  );
}

export function RouteDetailScreen(props: StaticScreenProps<{ routeId: string }>): ReactNode {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const prepareRide = usePrepareRide();
  const { route, query } = useRoute(props.route.params.routeId);

  if (!route) {
    return (
      <Screen header={<Header title={t('detail.title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const menu = <RouteMenu route={route} variant="neutral" onDeleted={() => navigation.goBack()} />;
  return (
    <Screen
      header={<Header title={t('detail.title')} actions={menu} />}
      footer={
        <Button icon="navigate" label={t('detail.ride')} onPress={() => prepareRide({ route })} />
      }
    >
      <FailedRouteChanges />
      <RouteHeading route={route} />
      <CourseOverview route={route} />
      <RouteExports route={route} />
    </Screen>
  );
}
