import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveRide } from '#mobile/components/recording/LiveRide.tsx';
import { PreRidePanel } from '#mobile/components/recording/PreRidePanel.tsx';
import { UnsavedRide } from '#mobile/components/recording/UnsavedRide.tsx';
import { useRecording, useRecordingSettings } from '#mobile/lib/hooks/useRecording.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { isRideInProgress } from '#mobile/lib/services/recording/recordingState.ts';
import { ThemeProvider } from '#mobile/providers/ThemeProvider.tsx';

function ThemedLiveRide(): ReactNode {
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  const { forcesLightTheme } = useRecordingSettings();
  return (
    <ThemeProvider preference={forcesLightTheme ? 'light' : scheme}>
      {forcesLightTheme && isFocused && <StatusBar style="dark" />}
      <LiveRide />
    </ThemeProvider>
  );
}

export function RideScreen(): ReactNode {
  const { t } = useTranslation('recording');
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const status = useRecording((state) => state.status);
  const tabBarAccessibilityLabel =
    status === 'idle' ? undefined : t('tabLabel', { status: t(`status.${status}`) });

  useEffect(() => {
    navigation.setOptions({ tabBarAccessibilityLabel });
  }, [navigation, tabBarAccessibilityLabel]);

  if (status === 'idle') {
    return <PreRidePanel />;
  }
  return isRideInProgress(status) ? <ThemedLiveRide /> : <UnsavedRide />;
}
