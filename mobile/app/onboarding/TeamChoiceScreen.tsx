import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '#mobile/components/layout/Screen.tsx';
import { BrandBanner } from '#mobile/components/onboarding/BrandBanner.tsx';
import { ChoiceCard } from '#mobile/components/onboarding/ChoiceCard.tsx';
import { StepTitle } from '#mobile/components/onboarding/StepTitle.tsx';
import { RideWithoutTeamNotice } from '#mobile/components/recording/RideWithoutTeamNotice.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useSignOut } from '#mobile/lib/hooks/useSignOut.ts';

export function TeamChoiceScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'auth', 'account']);
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  const { confirmSignOut } = useSignOut();
  return (
    <Screen>
      <BrandBanner />
      <RideWithoutTeamNotice />
      <StepTitle title={t('choice.title')} intro={t('choice.intro')} />
      <ChoiceCard
        icon="people"
        title={t('join.title')}
        summary={t('join.summary')}
        onPress={() => navigation.navigate('JoinTeam')}
      />
      <ChoiceCard
        icon="flag"
        title={t('create.title')}
        summary={t('create.summary')}
        onPress={() => navigation.navigate('CreateTeam')}
      />
      <View>
        <Text variant="caption" color="onSurfaceTertiary" align="center">
          {t('choice.signedInAs', { email })}
        </Text>
        <View style={styles.actions}>
          <Button
            label={t('account:manage')}
            variant="text"
            onPress={() => navigation.navigate('Account')}
          />
          <Button label={t('auth:signOut.action')} variant="text" onPress={confirmSignOut} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
