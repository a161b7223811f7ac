import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RiderSelection } from '#mobile/components/plans/grid/RiderSelection.tsx';

/** Gives each selected rider their own plan of the week before. */
export function CopyWeekScreen({ route }: StaticScreenProps<{ weekStart: string }>): ReactNode {
  const { t } = useTranslation('plans');
  return (
    <RiderSelection
      title={t('editor.copyLastWeek')}
      hint={t('selection.copyHint')}
      weekStart={route.params.weekStart}
      isCandidate={({ hasPreviousPlan }) => hasPreviousPlan}
      isPreselected={({ status }) => status === null}
      createAction={(status) => ({ kind: 'copy_previous_week', status })}
    />
  );
}
