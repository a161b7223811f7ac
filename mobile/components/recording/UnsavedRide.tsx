import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDiscardRide } from '#mobile/components/rides/useDiscardRide.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';

import { IndoorBanner } from './IndoorBanner.tsx';
import { PanelOverMap } from './PanelOverMap.tsx';
import { UnsavedRideMap } from './RideMaps.tsx';
import { useStopRide } from './useStopRide.ts';

function UnsavedRideActions({ canResume }: { canResume: boolean }): ReactNode {
  const { t } = useTranslation(['recording', 'common']);
  const { recording } = useAccount();
  const stopRide = useStopRide();
  const confirmDiscard = useDiscardRide();

  return (
    <>
      {canResume && (
        <Button
          label={t('controls.resume')}
          icon="play"
          size="large"
          onPress={() => void recording.resumeRide()}
        />
      )}
      <View style={styles.row}>
        <Button
          label={t('common:actions.discard')}
          variant="destructive"
          onPress={confirmDiscard}
          style={styles.half}
        />
        <Button
          label={t('common:actions.save')}
          variant={canResume ? 'secondary' : 'primary'}
          onPress={stopRide}
          style={styles.half}
        />
      </View>
    </>
  );
}

/** Offers to resume, save or discard a ride that was interrupted, or stopped and left. */
export function UnsavedRide(): ReactNode {
  const { t } = useTranslation('recording');
  const { formatClock, formatDistance } = useFormatters();
  const { status, details, distanceM, durationS, canResume } = useRecording((state) => state);
  return (
    <PanelOverMap
      map={details?.isIndoor ? <IndoorBanner /> : <UnsavedRideMap />}
      footer={<UnsavedRideActions canResume={canResume} />}
    >
      <Text role="heading" variant="headline" align="center">
        {t(status === 'interrupted' ? 'recovery.interruptedTitle' : 'recovery.stoppedTitle')}
      </Text>
      <Card>
        <StatGrid>
          <Stat label={t('tiles.distance')} {...formatDistance(distanceM)} />
          <Stat label={t('tiles.time')} value={formatClock(durationS)} />
        </StatGrid>
      </Card>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center">
        {t(canResume ? 'recovery.message' : 'recovery.finalMessage')}
      </Text>
    </PanelOverMap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  half: { flex: 1 },
});
