import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideAnalysis, TrainingSettings } from '@bunchline/core/contract/rides.ts';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';

/** Asks for the setting that the ride's readings need. The server then fills it into the ride. */
export function MissingSettingsNotice({ ride }: { ride: RideAnalysis }): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'load' });
  const navigation = useNavigation();
  const user = useCurrentUser();

  const isMissing = (name: keyof TrainingSettings): boolean => (ride[name] ?? user[name]) === null;
  const needsFtp = ride.npW !== null && isMissing('ftpW');
  const needsHeartRates = ride.avgHr !== null && (isMissing('restHr') || isMissing('maxHr'));
  if (!needsFtp && !needsHeartRates) {
    return null;
  }

  const key = needsFtp ? 'missingFtp' : 'missingHeartRates';
  return (
    <Notice
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t(`${key}.action`), onPress: () => navigation.navigate('EditProfile') }}
    />
  );
}
