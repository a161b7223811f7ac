import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SharingRows } from '#mobile/components/groupRide/SharingRows.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';

import { SelectionPickers } from './guide/SelectionPickers.tsx';
import { type SelectionKind, SelectionRows } from './guide/SelectionRows.tsx';
import { RideOptions } from './RideOptions.tsx';

/** Changes the workout, the route and the options of the ride in progress. */
export function RideOptionsButton(): ReactNode {
  const { t } = useTranslation('recording');
  const workout = useRecording((state) => state.workout);
  const route = useRecording((state) => state.route);
  const isIndoor = useRecording((state) => state.details?.isIndoor ?? false);
  const [sheetState, setSheetState] = useState<'open' | 'closing' | 'closed'>('closed');
  const [pickerKind, setPickerKind] = useState<SelectionKind | null>(null);

  function openPicker(kind: SelectionKind): void {
    setSheetState('closing');
    setPickerKind(kind);
  }

  return (
    <>
      <IconButton
        icon="options-outline"
        label={t('options.open')}
        onPress={() => setSheetState('open')}
      />
      <Sheet
        title={t('options.title')}
        isVisible={sheetState === 'open'}
        isPadded={false}
        onClose={() => setSheetState('closing')}
        onDismissed={() => setSheetState('closed')}
      >
        <SelectionRows
          workout={workout}
          route={route}
          isIndoor={isIndoor}
          onOpenPicker={openPicker}
        />
        {!isIndoor && <SharingRows onNavigate={() => setSheetState('closing')} />}
        <RideOptions />
      </Sheet>
      <SelectionPickers
        openKind={sheetState === 'closed' ? pickerKind : null}
        selectedRouteId={route?.id}
        onClose={() => setPickerKind(null)}
      />
    </>
  );
}
