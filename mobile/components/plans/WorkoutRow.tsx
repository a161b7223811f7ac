import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Workout } from '@bunchline/core/contract/plans.ts';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';

import { usePlanLabels } from './usePlanLabels.ts';
import { WorkoutProfile } from './WorkoutProfile.tsx';

interface WorkoutRowProps {
  workout: Workout;
  onPress: () => void;
}

export function WorkoutRow({ workout: { title, segments }, onPress }: WorkoutRowProps): ReactNode {
  const { formatPlannedLoad } = usePlanLabels();
  return (
    <ListRow
      title={title}
      subtitle={formatPlannedLoad(segments)}
      leading={<WorkoutProfile segments={segments} height={36} style={styles.profile} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ profile: { width: 64 } });
