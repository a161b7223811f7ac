import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createRouteCard } from '@bunchline/core/contract/messageCards.ts';
import type { RouteSummary } from '@bunchline/core/contract/routes.ts';
import { ShareCardSheet } from '#mobile/components/chat/cards/ShareCardSheet.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';

import { StravaRouteSheet } from './StravaRouteSheet.tsx';
import { useGpxExport } from './useGpxExport.ts';

export function RouteExports({ route }: { route: RouteSummary }): ReactNode {
  const { t } = useTranslation(['routes', 'chat']);
  const exporting = useGpxExport(route, useErrorToast());
  const [isStravaSheetOpen, setIsStravaSheetOpen] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="chatbubble-outline"
          title={t('chat:share.title')}
          subtitle={t('chat:share.hints.route')}
          onPress={() => setIsSharing(true)}
        />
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
      <ShareCardSheet
        card={createRouteCard(route)}
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
      />
      <StravaRouteSheet
        route={route}
        isVisible={isStravaSheetOpen}
        onClose={() => setIsStravaSheetOpen(false)}
      />
    </>
  );
}
