import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditablePlan } from '@bunchline/core/contract/plans.ts';
import { copyWorkouts, getLatestWorkouts } from '@bunchline/core/plans/planVersions.ts';
import { MenuButton } from '#mobile/components/ui/MenuButton.tsx';
import { useChangePlans, useSaveDraft } from '#mobile/lib/hooks/useCoaching.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';

/** The header's button for the actions on a whole week. */
export function PlanMenu({ plan }: { plan: EditablePlan }): ReactNode {
  const { t } = useTranslation('plans');
  const changePlans = useChangePlans();
  const saveDraft = useSaveDraft(plan);
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const isEmpty = getLatestWorkouts(plan).length === 0;

  function confirmAction(name: 'replace' | 'clear' | 'discard', onConfirm: () => unknown): void {
    requestConfirmation({
      ...t(`editor.confirmations.${name}`, { returnObjects: true }),
      isDestructive: true,
      onConfirm,
    });
  }

  function copyPreviousWeek(): Promise<void> {
    return saveDraft(copyWorkouts(plan.previousWorkouts ?? [], randomUUID));
  }

  function discardDraft(): Promise<void> {
    const { weekStart } = plan.week;
    return changePlans({ weekStart, action: { kind: 'discard_draft' }, plans: [plan] });
  }

  return (
    <MenuButton
      actions={[
        {
          icon: 'copy-outline',
          label: t('editor.copyLastWeek'),
          isDisabled: plan.previousWorkouts === null,
          onPress: isEmpty
            ? () => void copyPreviousWeek().catch(showError)
            : () => confirmAction('replace', copyPreviousWeek),
        },
        {
          icon: 'close-circle-outline',
          label: t('editor.clear'),
          isDisabled: isEmpty,
          onPress: () => confirmAction('clear', () => saveDraft([])),
        },
        {
          icon: 'trash-outline',
          label: t('editor.discardDraft'),
          isDestructive: true,
          isDisabled: plan.draftWorkouts === null,
          onPress: () => confirmAction('discard', discardDraft),
        },
      ]}
    />
  );
}
