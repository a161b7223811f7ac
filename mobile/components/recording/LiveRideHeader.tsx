import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { RideOptionsButton } from './RideOptionsButton.tsx';

/** Larger than `StatusPill`, because it is read from the saddle. */
function RecordingStatusPill(): ReactNode {
  const { t } = useTranslation('recording');
  const status = useRecording((state) => state.status);
  const isRecording = status === 'recording';
  const { container, content } = useTheme().tones[isRecording ? 'accent' : 'warning'];
  return (
    <View accessible aria-live="polite" style={[styles.status, { backgroundColor: container }]}>
      <Icon name={isRecording ? 'ellipse' : 'pause'} size="xs" style={{ color: content }} />
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={[styles.statusLabel, { color: content }]}
      >
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

/** `children` are further `IconButton`s. */
export function LiveRideHeader({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <RecordingStatusPill />
      {children}
      <IconButton
        icon="bluetooth"
        label={t('options.sensors')}
        onPress={() => navigation.navigate('SensorPairing')}
      />
      <RideOptionsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    height: SIZES.touchTarget - SPACING.sm,
    marginRight: 'auto',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
  },
  statusLabel: { flexShrink: 1 },
});
