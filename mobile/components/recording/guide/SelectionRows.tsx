import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RideSelection } from '@bunchline/core/recorder/rideGuide.ts';
import { getWorkoutDurationS } from '@bunchline/core/workouts/totals.ts';
import { useRouteSummaryFormatter } from '#mobile/components/routes/useRouteSummaryFormatter.ts';
import type { IconName } from '#mobile/components/ui/Icon.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

export type SelectionKind = keyof RideSelection;

interface SelectionRowProps {
  kind: SelectionKind;
  icon: IconName;
  selected: { title: string; subtitle: string } | null;
  onOpenPicker: (kind: SelectionKind) => void;
}

function SelectionRow({ kind, icon, selected, onOpenPicker }: SelectionRowProps): ReactNode {
  const { t } = useTranslation('guide');
  const { recording } = useAccount();
  const label = t(`selection.${kind}`);
  const name = selected?.title ?? t('selection.none');
  const rowProps = {
    icon,
    accessibilityLabel: t('selection.spokenRow', { label, name }),
    onPress: () => onOpenPicker(kind),
  };

  if (!selected) {
    return <ListRow {...rowProps} title={label} value={name} />;
  }
  // The button lies over the row, because screen readers cannot reach a button inside another.
  return (
    <View style={styles.row}>
      <ListRow
        {...rowProps}
        {...selected}
        accessory="none"
        trailing={<View style={styles.gap} />}
      />
      <IconButton
        icon="close"
        label={t(`selection.remove.${kind}`)}
        variant="plain"
        onPress={() => void recording.updateSelection({ [kind]: null })}
        style={styles.remove}
      />
    </View>
  );
}

interface SelectionRowsProps extends RideSelection {
  isIndoor: boolean;
  onOpenPicker: (kind: SelectionKind) => void;
}

export function SelectionRows({
  workout,
  route,
  isIndoor,
  onOpenPicker,
}: SelectionRowsProps): ReactNode {
  const { formatDuration } = useFormatters();
  const formatRouteSummary = useRouteSummaryFormatter();

  return (
    <>
      <SelectionRow
        kind="workout"
        icon="barbell-outline"
        selected={
          workout && {
            title: workout.title,
            subtitle: formatDuration(getWorkoutDurationS(workout.segments)),
          }
        }
        onOpenPicker={onOpenPicker}
      />
      {!isIndoor && (
        <SelectionRow
          kind="route"
          icon="map-outline"
          selected={route && { title: route.name, subtitle: formatRouteSummary(route) }}
          onOpenPicker={onOpenPicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  gap: { width: SIZES.touchTarget - SPACING.lg },
  remove: { position: 'absolute', right: SPACING.xs },
});
