import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Workout } from '@bunchline/core/contract/plans.ts';
import { foldText } from '@bunchline/core/filterByName.ts';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SearchField } from '#mobile/components/ui/SearchField.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useWorkoutLibrary } from '#mobile/lib/hooks/useWorkoutLibrary.ts';

import { WorkoutRow } from './WorkoutRow.tsx';

/** A shorter list is quicker to scroll than to search. */
const MIN_SEARCHABLE_COUNT = 15;

export function WorkoutLibraryList({
  onSelect,
}: {
  onSelect: (workout: Workout) => void;
}): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'library' });
  const query = useWorkoutLibrary();
  const [searchText, setSearchText] = useState('');
  if (!query.data) {
    return <QueryFallback query={query} />;
  }

  const searchTerm = foldText(searchText.trim());
  const workouts = query.data.filter(({ title }) => foldText(title).includes(searchTerm));
  return (
    <>
      {(query.data.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      {workouts.map((workout) => (
        <WorkoutRow key={workout.id} workout={workout} onPress={() => onSelect(workout)} />
      ))}
      {workouts.length === 0 && (
        <EmptyState icon="library-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
});
