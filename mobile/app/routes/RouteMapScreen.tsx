import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { CourseExplorer } from '#mobile/components/routes/CourseExplorer.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SIZES } from '#mobile/constants/tokens.ts';
import { useRoute } from '#mobile/lib/hooks/useRoutes.ts';

export function RouteMapScreen(props: StaticScreenProps<{ routeId: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  const { route, query } = useRoute(props.route.params.routeId);
  const padding = { top: insets.top + SIZES.header };
  return (
    <Screen
      header={<FloatingHeader />}
      isScrollable={false}
      contentStyle={{ paddingBottom: insets.bottom }}
    >
      {route ? (
        <CourseExplorer
          course={route}
          mapProps={{ isInteractive: true, padding, style: styles.map }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
