import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StravaCallback, StravaStatus } from '@bunchline/core/contract/strava.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { StravaSettingsGroup } from '#mobile/components/strava/StravaSettingsGroup.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useConnectStrava, useStravaStatus } from '#mobile/lib/hooks/useStrava.ts';

const FEATURES = [
  { name: 'upload', icon: 'bicycle-outline' },
  { name: 'performance', icon: 'pulse-outline' },
  { name: 'leaderboard', icon: 'people-outline' },
] as const;

function StravaOverview({ status }: { status: StravaStatus }): ReactNode {
  const { t } = useTranslation('strava');
  if (!status.isEnabled) {
    return (
      <EmptyState
        icon="unlink-outline"
        title={t('disabled.title')}
        message={t('disabled.message')}
      />
    );
  }
  const features = FEATURES.filter(
    ({ name }) => name !== 'leaderboard' || status.isLeaderboardEnabled,
  );
  return (
    <>
      <StravaSettingsGroup />
      <ListGroup title={t('features.title')} footer={t('poweredBy')}>
        {features.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`features.${name}.title`)}
            subtitle={t(`features.${name}.details`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** The OAuth callback links here, so connecting finishes even if Android has ended the app. */
export function StravaScreen({ route }: StaticScreenProps<StravaCallback | undefined>): ReactNode {
  const { t } = useTranslation('strava');
  const query = useStravaStatus();
  const { mutate: submitCallback, isPending } = useConnectStrava();

  useEffect(() => {
    if (route.params?.state) {
      submitCallback(route.params);
    }
  }, [route.params, submitCallback]);

  return (
    <Screen header={<Header title={t('title')} />}>
      {query.data && !isPending ? (
        <StravaOverview status={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
