import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '#mobile/components/layout/Screen.tsx';
import { ErrorState } from '#mobile/components/ui/StateViews.tsx';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { MembershipContext } from '#mobile/lib/hooks/useMembership.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { AccountProvider } from '#mobile/providers/AccountProvider.tsx';

import { createNavigation } from './createNavigation.tsx';
import { authStack, profileSetupStack, teamSetupStack } from './entryStacks.ts';
import { mainStack } from './mainStack.ts';

const AuthNavigation = createNavigation(authStack);
const TeamSetupNavigation = createNavigation(teamSetupStack);
const ProfileSetupNavigation = createNavigation(profileSetupStack);
const MainNavigation = createNavigation(mainStack);

function SignedInNavigator(): ReactNode {
  const { membership, displayName } = useCurrentUser();
  if (!membership) {
    return <TeamSetupNavigation />;
  }
  return (
    <MembershipContext key={membership.teamId} value={membership}>
      {displayName === null ? (
        <ProfileSetupNavigation />
      ) : (
        <MainNavigation discardsUnknownLinks opensFiles />
      )}
    </MembershipContext>
  );
}

/** Chooses the navigator from the session, the membership and the profile. */
export function RootNavigator(): ReactNode {
  const { t } = useTranslation('app');
  const { session } = useServices();
  const state = useStore(session.store);

  useEffect(() => {
    if (state.status !== 'restoring') {
      hideSplashScreen();
    }
  }, [state.status]);

  switch (state.status) {
    case 'restoring':
      return null;
    case 'unreadable':
      return (
        <Screen>
          <ErrorState
            title={t('unreadable.title')}
            message={t('unreadable.message')}
            onRetry={() => void session.restoreSession()}
          />
        </Screen>
      );
    case 'signedOut':
      return <AuthNavigation />;
    case 'signedIn':
      return (
        <AccountProvider key={state.account.userId} account={state.account}>
          <SignedInNavigator />
        </AccountProvider>
      );
  }
}
