import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { getInvitePath } from '@bunchline/core/contract/invites.ts';
import { SignInCodeScreen } from '#mobile/app/auth/SignInCodeScreen.tsx';
import { SignInScreen } from '#mobile/app/auth/SignInScreen.tsx';
import { CreateTeamScreen } from '#mobile/app/onboarding/CreateTeamScreen.tsx';
import { JoinTeamScreen } from '#mobile/app/onboarding/JoinTeamScreen.tsx';
import { ProfileSetupScreen } from '#mobile/app/onboarding/ProfileSetupScreen.tsx';
import { TeamChoiceScreen } from '#mobile/app/onboarding/TeamChoiceScreen.tsx';
import { AccountScreen } from '#mobile/app/settings/AccountScreen.tsx';
import { DeleteAccountScreen } from '#mobile/app/settings/DeleteAccountScreen.tsx';

const screenOptions = { headerShown: false };

export const authStack = createNativeStackNavigator({
  screenOptions,
  screens: { SignIn: SignInScreen, SignInCode: SignInCodeScreen },
});

export const teamSetupStack = createNativeStackNavigator({
  screenOptions,
  screens: {
    TeamChoice: TeamChoiceScreen,
    JoinTeam: { screen: JoinTeamScreen, linking: getInvitePath(':inviteCode') },
    CreateTeam: CreateTeamScreen,
    Account: AccountScreen,
    DeleteAccount: DeleteAccountScreen,
  },
});

export const profileSetupStack = createNativeStackNavigator({
  screenOptions,
  screens: { ProfileSetup: ProfileSetupScreen },
});
