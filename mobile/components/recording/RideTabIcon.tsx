import type { ReactNode } from 'react';
import { type ColorValue, StyleSheet, View } from 'react-native';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

interface RideTabIconProps {
  focused: boolean;
  color: ColorValue;
}

/** The Ride tab's icon, which shows on every tab that a ride is recording, paused or unsaved. */
export function RideTabIcon({ focused, color }: RideTabIconProps): ReactNode {
  const { tones } = useTheme();
  const status = useRecording((state) => state.status);
  if (status === 'idle') {
    return <Icon name={focused ? 'bicycle' : 'bicycle-outline'} size="lg" style={{ color }} />;
  }
  const isRecording = status === 'recording';
  const { container, content } = isRecording ? tones.accent : tones.warning;
  return (
    <View style={[styles.indicator, { backgroundColor: container }]}>
      <Icon name={isRecording ? 'radio-button-on' : 'pause'} size="xs" style={{ color: content }} />
      <Icon name="bicycle" style={{ color: content }} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
  },
});
