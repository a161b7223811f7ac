import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CelebrationSheet } from '#mobile/components/badges/CelebrationSheet.tsx';
import { NextRaceCard } from '#mobile/components/calendar/NextRaceCard.tsx';
import { UpcomingEvents } from '#mobile/components/calendar/UpcomingEvents.tsx';
import { RidingNowCard } from '#mobile/components/groupRide/RidingNowCard.tsx';
import { Shortcuts } from '#mobile/components/home/Shortcuts.tsx';
import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { FormCard } from '#mobile/components/performance/FormCard.tsx';
import { TeamPlansLink } from '#mobile/components/plans/home/TeamPlansLink.tsx';
import { TodayWorkoutCard } from '#mobile/components/plans/home/TodayWorkoutCard.tsx';
import { WeekStrip } from '#mobile/components/plans/home/WeekStrip.tsx';
import { RecentRides } from '#mobile/components/rides/RecentRides.tsx';
import { SuggestionCard } from '#mobile/components/suggestions/SuggestionCard.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('app');
  const { queryClient } = useAccount();
  return (
    <Screen
      header={<LargeHeader title={t('tabs.home')} />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <Shortcuts />
      <RidingNowCard />
      <TodayWorkoutCard />
      <WeekStrip />
      <UpcomingEvents />
      <TeamPlansLink />
      <FormCard />
      <SuggestionCard />
      <NextRaceCard />
      <RecentRides />
      <CelebrationSheet />
    </Screen>
  );
}
