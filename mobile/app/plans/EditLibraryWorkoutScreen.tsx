import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workout } from '@bunchline/core/contract/plans.ts';
import { WorkoutForm } from '#mobile/components/plans/builder/WorkoutForm.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

type EditLibraryWorkoutScreenProps = StaticScreenProps<{ workout: Workout } | undefined>;

export function EditLibraryWorkoutScreen({ route }: EditLibraryWorkoutScreenProps): ReactNode {
  const { t } = useTranslation('plans');
  const { changeLibrary } = useAccount().plans;
  const workout = route.params?.workout;
  return (
    <WorkoutForm
      subtitle={t('library.title')}
      workout={workout}
      ftpW={null}
      onSave={(savedWorkout) =>
        changeLibrary({ workoutId: savedWorkout.id, workout: savedWorkout })
      }
      onDelete={workout && (() => changeLibrary({ workoutId: workout.id, workout: null }))}
    />
  );
}
