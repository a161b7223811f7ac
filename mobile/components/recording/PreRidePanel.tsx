import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SharingCard } from '#mobile/components/groupRide/SharingCard.tsx';
import { SensorStatusCard } from '#mobile/components/sensors/SensorStatusCard.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { SegmentedControl } from '#mobile/components/ui/SegmentedControl.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useGroupRide } from '#mobile/lib/hooks/useGroupRide.ts';
import { useRecordingSettings } from '#mobile/lib/hooks/useRecording.ts';

import { SelectionPickers } from './guide/SelectionPickers.tsx';
import { type SelectionKind, SelectionRows } from './guide/SelectionRows.tsx';
import { IndoorBanner } from './IndoorBanner.tsx';
import { PanelOverMap } from './PanelOverMap.tsx';
import { BatteryOptimizationNotice, LocationAccessNotice } from './PermissionNotices.tsx';
import { PreRideMap } from './PreRideMap.tsx';
import { RideOptions } from './RideOptions.tsx';
import { StartButton } from './StartButton.tsx';

const MODES = ['outdoor', 'indoor'] as const;

export function PreRidePanel(): ReactNode {
  const { t } = useTranslation('recording');
  const { settings, selection } = useAccount().recording;
  const { isIndoor } = useRecordingSettings();
  const { route, workout } = useStore(selection);
  const hasEvent = useGroupRide((state) => state.event !== null);
  const [pickerKind, setPickerKind] = useState<SelectionKind | null>(null);
  return (
    <PanelOverMap
      map={isIndoor ? <IndoorBanner /> : <PreRideMap route={route} />}
      footer={<StartButton />}
    >
      {!isIndoor && hasEvent && <SharingCard />}
      <SegmentedControl
        label={t('mode.label')}
        options={MODES.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }))}
        value={isIndoor ? 'indoor' : 'outdoor'}
        onChange={(mode) => settings.setState({ isIndoor: mode === 'indoor' })}
      />
      {!isIndoor && <LocationAccessNotice />}
      <BatteryOptimizationNotice />
      <ListGroup>
        <SelectionRows
          workout={workout}
          route={route}
          isIndoor={isIndoor}
          onOpenPicker={setPickerKind}
        />
      </ListGroup>
      <SensorStatusCard />
      {!isIndoor && !hasEvent && <SharingCard />}
      <ListGroup title={t('options.title')}>
        <RideOptions />
      </ListGroup>
      <SelectionPickers
        openKind={pickerKind}
        selectedRouteId={route?.id}
        onClose={() => setPickerKind(null)}
      />
    </PanelOverMap>
  );
}
