import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workout } from '@bunchline/core/contract/plans.ts';
import type { WeekDay } from '@bunchline/core/plans/completion.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { WorkoutLibraryList } from '../WorkoutLibraryList.tsx';

interface AddWorkoutSheetProps {
  /** The sheet is closed without it. */
  weekDay: WeekDay | undefined;
  onSelect: (workout: Workout, day: number) => void;
  onCreate: (day: number) => void;
  onClose: () => void;
}

export function AddWorkoutSheet({
  weekDay,
  onSelect,
  onCreate,
  onClose,
}: AddWorkoutSheetProps): ReactNode {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  if (!weekDay) {
    return <Sheet isVisible={false} onClose={onClose} />;
  }
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('editor.pickerTitle', { day: formatDate(weekDay.date, 'weekday') })}
      isPadded={false}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('library.newWorkout')}
          onPress={() => {
            onClose();
            onCreate(weekDay.day);
          }}
        />
      }
    >
      <WorkoutLibraryList
        onSelect={(workout) => {
          onClose();
          onSelect(workout, weekDay.day);
        }}
      />
    </Sheet>
  );
}
