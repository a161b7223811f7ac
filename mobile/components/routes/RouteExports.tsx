import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteSummary } from '@bunchline/core/contract/routes.ts';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';

import { StravaRouteSheet } from './StravaRouteSheet.tsx';
import { useGpxExport } from './useGpxExport.ts';

export function RouteExports({ route }: { route: RouteSummary }): ReactNode {
  const { t } = useTranslation('routes');
  const exporting = useGpxExport(route, useErrorToast());
  const [isStravaSheetOpen, setIsStravaSheetOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="share-outline"
          title={t('detail.exportGpx')}
          subtitle={t('detail.exportGpxHint')}
          isDisabled={exporting.isPending}
          onPress={exporting.mutate}
        />
        <ListRow
          icon="paper-plane-outline"
          title={t('strava.title')}
          subtitle={t('strava.hint')}
          onPress={() => setIsStravaSheetOpen(true)}
        />
      </ListGroup>
      <StravaRouteSheet
        route={route}
        isVisible={isStravaSheetOpen}
        onClose={() => setIsStravaSheetOpen(false)}
      />
    </>
  );
}
