import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EditablePlan } from '@bunchline/core/contract/plans.ts';
import { getLatestWorkouts, getPlanStatus } from '@bunchline/core/plans/planVersions.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useChangePlans } from '#mobile/lib/hooks/useCoaching.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';

/** What the rider sees of the plan, and the actions that send it to riders. */
export function PlanFooter({ plan }: { plan: EditablePlan }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const changePlans = useChangePlans();
  const { weekStart } = plan.week;
  const workouts = getLatestWorkouts(plan);
  const status = getPlanStatus(plan) ?? 'none';
  const isRevised = status === 'draft' && plan.publishedWorkouts !== null;
  const publishing = useMutation({
    mutationFn: () =>
      changePlans(
        { weekStart, action: { kind: 'publish_draft' }, plans: [plan] },
        t('results.published', { count: 1 }),
      ),
    onSuccess: () => navigation.goBack(),
    onError: useErrorToast(),
  });

  return (
    <>
      <Text variant="caption" color="onSurfaceVariant" align="center" aria-live="polite">
        {t(`editor.explanations.${isRevised ? 'revised' : status}`)}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="people-outline"
          label={t('editor.assign')}
          isDisabled={workouts.length === 0}
          onPress={() =>
            navigation.navigate('AssignWeek', { riderId: plan.riderId, weekStart, workouts })
          }
          style={styles.button}
        />
        <Button
          label={t(isRevised ? 'editor.republish' : 'editor.publish')}
          isDisabled={status !== 'draft' || publishing.isPending}
          onPress={() => publishing.mutate()}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
