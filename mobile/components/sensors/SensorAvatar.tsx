import type { ReactNode } from 'react';

import type { SensorType } from '@bunchline/core/sensors/sensorTypes.ts';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import type { IconName } from '#mobile/components/ui/Icon.tsx';
import type { Tone } from '#mobile/constants/theme.ts';

const SENSOR_ICONS: Record<SensorType, IconName> = {
  power: 'flash',
  heartRate: 'heart',
  speedCadence: 'speedometer',
  trainer: 'bicycle',
};

interface SensorAvatarProps {
  type: SensorType;
  tone?: Tone;
}

export function SensorAvatar({ type, tone = 'neutral' }: SensorAvatarProps): ReactNode {
  return <IconAvatar icon={SENSOR_ICONS[type]} tone={tone} />;
}
