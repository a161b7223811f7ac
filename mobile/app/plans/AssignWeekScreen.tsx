import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedWorkout } from '@bunchline/core/contract/plans.ts';
import { RiderSelection } from '#mobile/components/plans/grid/RiderSelection.tsx';

type AssignWeekScreenProps = StaticScreenProps<{
  riderId: string;
  weekStart: string;
  workouts: PlannedWorkout[];
}>;

/** Gives one rider's week to the selected riders. */
export function AssignWeekScreen({ route }: AssignWeekScreenProps): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'selection' });
  const { riderId, weekStart, workouts } = route.params;
  return (
    <RiderSelection
      title={t('assignTitle')}
      hint={t('assignHint')}
      weekStart={weekStart}
      sourceRiderId={riderId}
      isPreselected={(row) => row.riderId === riderId}
      createAction={(status) => ({ kind: 'set', status, workouts })}
    />
  );
}
