import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EditablePlan, PlannedWorkout } from '@bunchline/core/contract/plans.ts';
import { listWeekDates } from '@bunchline/core/plans/completion.ts';
import { getLatestWorkouts } from '@bunchline/core/plans/planVersions.ts';
import { ActionSheet } from '#mobile/components/ui/ActionSheet.tsx';
import { Chip } from '#mobile/components/ui/Chip.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useSaveDraft } from '#mobile/lib/hooks/useCoaching.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { usePlanLabels } from '../usePlanLabels.ts';

interface WorkoutActionSheetProps {
  plan: EditablePlan;
  /** The sheet is closed unless the plan has this workout. */
  workoutId: string | undefined;
  onClose: () => void;
}

export function WorkoutActionSheet({
  plan,
  workoutId,
  onClose,
}: WorkoutActionSheetProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const { plans } = useAccount();
  const { showToast } = useToast();
  const { formatDate } = useFormatters();
  const { formatPlannedLoad } = usePlanLabels();
  const showError = useErrorToast();
  const saveDraft = useSaveDraft(plan);
  const { weekStart } = plan.week;
  const workouts = getLatestWorkouts(plan);
  const workout = workouts.find(({ id }) => id === workoutId);

  function replaceWorkout(replacements: PlannedWorkout[]): void {
    const nextWorkouts = workouts.flatMap((other) => (other === workout ? replacements : other));
    saveDraft(nextWorkouts).catch(showError);
  }

  async function saveToLibrary({ title, note, segments }: PlannedWorkout): Promise<void> {
    const id = randomUUID();
    await plans.changeLibrary({ workoutId: id, workout: { id, title, note, segments } });
    showToast(t('editor.savedToLibrary'));
  }

  if (!workout) {
    return <ActionSheet isVisible={false} onClose={onClose} actions={[]} />;
  }
  return (
    <ActionSheet
      isVisible
      onClose={onClose}
      title={workout.title}
      subtitle={formatPlannedLoad(workout.segments)}
      actions={[
        {
          icon: 'create-outline',
          label: t('common:actions.edit'),
          onPress: () =>
            navigation.navigate('EditPlannedWorkout', { plan, day: workout.day, workoutId }),
        },
        {
          icon: 'copy-outline',
          label: t('editor.duplicate'),
          onPress: () => replaceWorkout([workout, { ...workout, id: randomUUID() }]),
        },
        {
          icon: 'library-outline',
          label: t('editor.saveToLibrary'),
          onPress: () => void saveToLibrary(workout).catch(showError),
        },
        {
          icon: 'trash-outline',
          label: t('common:actions.remove'),
          isDestructive: true,
          onPress: () => replaceWorkout([]),
        },
      ]}
    >
      <Text variant="overline" color="onSurfaceTertiary">
        {t('editor.moveTitle')}
      </Text>
      <View style={styles.days}>
        {listWeekDates(weekStart).map(
          (date, day) =>
            day !== workout.day && (
              <Chip
                key={date}
                label={formatDate(date, 'weekdayShort')}
                accessibilityLabel={t('editor.moveTo', { day: formatDate(date, 'weekday') })}
                onPress={() => {
                  onClose();
                  replaceWorkout([{ ...workout, day }]);
                }}
              />
            ),
        )}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
