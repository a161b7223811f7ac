import type { ReactNode } from 'react';

import type { RideSelection } from '@bunchline/core/recorder/rideGuide.ts';
import { RoutePickerSheet } from '#mobile/components/routes/RoutePickerSheet.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

import type { SelectionKind } from './SelectionRows.tsx';
import { WorkoutPickerSheet } from './WorkoutPickerSheet.tsx';

interface SelectionPickersProps {
  openKind: SelectionKind | null;
  selectedRouteId: string | undefined;
  onClose: () => void;
}

export function SelectionPickers({
  openKind,
  selectedRouteId,
  onClose,
}: SelectionPickersProps): ReactNode {
  const { recording } = useAccount();

  function applySelection(change: Partial<RideSelection>): void {
    onClose();
    void recording.updateSelection(change);
  }

  return (
    <>
      <WorkoutPickerSheet
        isVisible={openKind === 'workout'}
        onClose={onClose}
        onSelect={(workout) => applySelection({ workout })}
      />
      <RoutePickerSheet
        isVisible={openKind === 'route'}
        selectedRouteId={selectedRouteId}
        onClose={onClose}
        onSelect={(route) => applySelection({ route })}
      />
    </>
  );
}
