import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '#mobile/components/ui/ActionSheet.tsx';
import type { IconName } from '#mobile/components/ui/Icon.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import {
  shareWorkouts,
  WORKOUT_FORMATS,
  type DatedWorkout,
  type WorkoutFormat,
} from '#mobile/lib/services/workoutExport.ts';

const FORMAT_ICONS: Record<WorkoutFormat, IconName> = {
  zwo: 'laptop-outline',
  txt: 'document-text-outline',
  fit: 'speedometer-outline',
};

interface WorkoutExportSheetProps {
  /** One workout, or those of a week. The sheet is closed while the array is empty. */
  workouts: readonly DatedWorkout[];
  onClose: () => void;
}

export function WorkoutExportSheet({ workouts, onClose }: WorkoutExportSheetProps): ReactNode {
  const { t } = useTranslation('workoutExport');
  const account = useAccount();
  const showError = useErrorToast();
  const count = workouts.length;

  return (
    <ActionSheet
      isVisible={count > 0}
      onClose={onClose}
      title={t('title', { count })}
      subtitle={count > 1 ? t('archiveSummary', { count }) : workouts[0]?.title}
      actions={WORKOUT_FORMATS.map((format) => ({
        label: t(`formats.${format}.name`),
        description: t(`formats.${format}.instructions`, { count }),
        icon: FORMAT_ICONS[format],
        onPress: () => void shareWorkouts(account, workouts, format).catch(showError),
      }))}
    >
      <Notice tone="neutral" message={t('ftpNote')} />
    </ActionSheet>
  );
}
