import type { ReactNode } from 'react';

import { Text } from '#mobile/components/ui/Text.tsx';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { Chainring, type ChainringSize } from './Chainring.tsx';

const TEXT_VARIANTS = { small: 'figureSmall', medium: 'figure', large: 'figureLarge' } as const;

export function LevelMedal({ level, size }: { level: number; size: ChainringSize }): ReactNode {
  const { colors } = useTheme();
  return (
    <Chainring size={size} color={colors.primary} ringColor={colors.onPrimary}>
      <Text variant={TEXT_VARIANTS[size]} color="onPrimary" allowFontScaling={false}>
        {level}
      </Text>
    </Chainring>
  );
}
