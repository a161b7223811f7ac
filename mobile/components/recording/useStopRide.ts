import { useNavigation } from '@react-navigation/native';

import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

/** Returns a function that stops the ride and opens its summary. */
export function useStopRide(): () => void {
  const { recording } = useAccount();
  const navigation = useNavigation();
  return () => {
    void recording.stopRide();
    navigation.navigate('RideSummary');
  };
}
