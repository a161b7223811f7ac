import { LiveGroupScreen } from './LiveGroupScreen.tsx';
import { PrivacyZoneScreen } from './PrivacyZoneScreen.tsx';

export const groupRideScreens = {
  LiveGroup: { screen: LiveGroupScreen, linking: 'live/:groupId' },
  PrivacyZone: PrivacyZoneScreen,
};
