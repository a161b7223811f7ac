import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';

/** Asks for a missing profile setting. */
export function SettingPrompt({
  setting,
}: {
  setting: 'ftp' | 'heartRates' | 'weight';
}): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'prompts' });
  const navigation = useNavigation();
  return (
    <Notice
      message={t(`${setting}.message`)}
      action={{ label: t(`${setting}.action`), onPress: () => navigation.navigate('EditProfile') }}
    />
  );
}
