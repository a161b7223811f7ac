import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '#mobile/app/auth/SignInScreen.tsx';
import { ProfileSetupScreen } from '#mobile/app/onboarding/ProfileSetupScreen.tsx';
import { TeamChoiceScreen } from '#mobile/app/onboarding/TeamChoiceScreen.tsx';

const screenOptions = { headerShown: false };

export const authStack = createNativeStackNavigator({
  screenOptions,
  screens: { SignIn: SignInScreen },
});

export const teamSetupStack = createNativeStackNavigator({
  screenOptions,
  screens: { TeamChoice: TeamChoiceScreen },
});

export const profileSetupStack = createNativeStackNavigator({
  screenOptions,
  screens: { ProfileSetup: ProfileSetupScreen },
});
