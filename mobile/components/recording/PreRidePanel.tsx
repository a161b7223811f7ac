import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SensorStatusCard } from '#mobile/components/sensors/SensorStatusCard.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { SegmentedControl } from '#mobile/components/ui/SegmentedControl.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useRecordingSettings } from '#mobile/lib/hooks/useRecording.ts';

import { DisplayOptions } from './DisplayOptions.tsx';
import { IndoorBanner } from './IndoorBanner.tsx';
import { PanelOverMap } from './PanelOverMap.tsx';
import { PreRideMap } from './PreRideMap.tsx';
import { BatteryRemedy, LocationRemedy } from './RideRemedies.tsx';
import { StartButton } from './StartButton.tsx';

const MODES = ['outdoor', 'indoor'] as const;

export function PreRidePanel(): ReactNode {
  const { t } = useTranslation('recording');
  const { settings } = useAccount().recording;
  const { isIndoor } = useRecordingSettings();
  return (
    <PanelOverMap map={isIndoor ? <IndoorBanner /> : <PreRideMap />} footer={<StartButton />}>
      <SegmentedControl
        label={t('mode.label')}
        options={MODES.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }))}
        value={isIndoor ? 'indoor' : 'outdoor'}
        onChange={(mode) => settings.setState({ isIndoor: mode === 'indoor' })}
      />
      {!isIndoor && <LocationRemedy />}
      <BatteryRemedy />
      <SensorStatusCard />
      <ListGroup title={t('options.title')}>
        <DisplayOptions />
      </ListGroup>
    </PanelOverMap>
  );
}
