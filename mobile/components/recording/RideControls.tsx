import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '#mobile/components/ui/Button.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';

import { StopButton } from './StopButton.tsx';
import { useStopRide } from './useStopRide.ts';

export function RideControls(): ReactNode {
  const { t } = useTranslation('recording');
  const { recording } = useAccount();
  const stopRide = useStopRide();
  const isPaused = useRecording((state) => state.status === 'paused');
  return (
    <View style={styles.row}>
      <Button
        label={t(isPaused ? 'controls.resume' : 'controls.pause')}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'primary' : 'secondary'}
        size="ride"
        onPress={() => void (isPaused ? recording.resumeRide() : recording.pauseRide())}
        style={styles.button}
      />
      <StopButton onStop={stopRide} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
