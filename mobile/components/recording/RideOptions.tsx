import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useRecordingSettings } from '#mobile/lib/hooks/useRecording.ts';

export function RideOptions(): ReactNode {
  const { t } = useTranslation('recording');
  const { settings } = useAccount().recording;
  const { speaksCues, keepsScreenAwake, forcesLightTheme } = useRecordingSettings();
  return (
    <>
      <ListRow
        title={t('options.speakCues')}
        subtitle={t('options.speakCuesHint')}
        icon="volume-high-outline"
        accessory="switch"
        isChecked={speaksCues}
        onPress={() => settings.setState({ speaksCues: !speaksCues })}
      />
      <ListRow
        title={t('options.keepAwake')}
        subtitle={t('options.keepAwakeHint')}
        icon="phone-portrait-outline"
        accessory="switch"
        isChecked={keepsScreenAwake}
        onPress={() => settings.setState({ keepsScreenAwake: !keepsScreenAwake })}
      />
      <ListRow
        title={t('options.forceLight')}
        subtitle={t('options.forceLightHint')}
        icon="sunny-outline"
        accessory="switch"
        isChecked={forcesLightTheme}
        onPress={() => settings.setState({ forcesLightTheme: !forcesLightTheme })}
      />
    </>
  );
}
