import type { ReactNode } from 'react';

import { CelebrationSheet } from '#mobile/components/badges/CelebrationSheet.tsx';
import { UpcomingEvents } from '#mobile/components/calendar/UpcomingEvents.tsx';
import { RidingNowCard } from '#mobile/components/groupRide/RidingNowCard.tsx';
import { HomeHeader } from '#mobile/components/home/HomeHeader.tsx';
import { InviteNotice } from '#mobile/components/home/InviteNotice.tsx';
import { Shortcuts } from '#mobile/components/home/Shortcuts.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { FormCard } from '#mobile/components/performance/FormCard.tsx';
import { TeamPlansLink } from '#mobile/components/plans/home/TeamPlansLink.tsx';
import { TodayWorkoutCard } from '#mobile/components/plans/home/TodayWorkoutCard.tsx';
import { WeekStrip } from '#mobile/components/plans/home/WeekStrip.tsx';
import { RecentRides } from '#mobile/components/rides/RecentRides.tsx';
import { SuggestionCard } from '#mobile/components/suggestions/SuggestionCard.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

export function HomeScreen(): ReactNode {
  const { queryClient } = useAccount();
  return (
    <Screen header={<HomeHeader />} onRefresh={() => queryClient.invalidateQueries()}>
      <Shortcuts />
      <InviteNotice />
      <TodayWorkoutCard />
      <RidingNowCard />
      <WeekStrip />
      <TeamPlansLink />
      <FormCard />
      <SuggestionCard />
      <UpcomingEvents />
      <RecentRides />
      <CelebrationSheet />
    </Screen>
  );
}
