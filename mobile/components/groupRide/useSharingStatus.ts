import type { IconName } from '#mobile/components/ui/Icon.tsx';
import { useIsSharing, useVisibility } from '#mobile/lib/hooks/useGroupRide.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import type { Visibility } from '#mobile/lib/services/groupRide/groupRideState.ts';

type SharingStatus = Visibility | 'offline' | 'off';

interface Appearance {
  icon: IconName;
  tone: 'success' | 'info' | 'warning' | 'neutral';
}

const APPEARANCES: Record<SharingStatus, Appearance> = {
  visible: { icon: 'radio', tone: 'success' },
  private: { icon: 'eye-off', tone: 'info' },
  noPosition: { icon: 'locate-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  off: { icon: 'people', tone: 'neutral' },
};

export function useSharingStatus(): Appearance & { status: SharingStatus } {
  const isSharing = useIsSharing();
  const isOnline = useIsOnline();
  const visibility = useVisibility();
  const statusWhileSharing = isOnline ? visibility : 'offline';
  const status = isSharing ? statusWhileSharing : 'off';
  return { ...APPEARANCES[status], status };
}
