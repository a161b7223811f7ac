import { DeleteAccountScreen } from './DeleteAccountScreen.tsx';
import { EditProfileScreen } from './EditProfileScreen.tsx';
import { NotificationSettingsScreen } from './NotificationSettingsScreen.tsx';
import { SettingsScreen } from './SettingsScreen.tsx';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: 'settings/notifications' },
  DeleteAccount: DeleteAccountScreen,
};
