import type { ReactNode } from 'react';

import { BADGE_RULES, type BadgeCode } from '@bunchline/core/scoring/badges.ts';
import { Icon, type IconName } from '#mobile/components/ui/Icon.tsx';
import { BADGE_COLORS } from '#mobile/constants/dataColors.ts';
import { ICON_SIZES } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { Chainring, type ChainringSize } from './Chainring.tsx';

const ICONS: Record<BadgeCode, IconName> = {
  first_ride: 'flag',
  rides_50: 'bicycle',
  tss_200: 'flash',
  distance_50_km: 'navigate',
  distance_100_km: 'map',
  distance_200_km: 'compass',
  ascent_1000_m: 'trending-up',
  ascent_2500_m: 'triangle',
  total_ascent_8849_m: 'snow',
  streak_4_weeks: 'flame',
  streak_26_weeks: 'bonfire',
  total_distance_3500_km: 'shirt',
};
const ICON_FONT_SIZES = { small: ICON_SIZES.md, medium: ICON_SIZES.xl, large: 2 * ICON_SIZES.lg };

interface BadgeMedalProps {
  code: BadgeCode;
  size: ChainringSize;
  isLocked?: boolean;
  /** The value that the badge's rule measures, shown while the badge is locked. */
  progress?: number;
}

export function BadgeMedal({
  code,
  size,
  isLocked = false,
  progress = 0,
}: BadgeMedalProps): ReactNode {
  const { colors } = useTheme();
  const { metric, target } = BADGE_RULES[code];
  return (
    <Chainring
      size={size}
      color={isLocked ? colors.surfaceContainerHigh : BADGE_COLORS[metric].fill}
      ringColor={isLocked ? colors.primary : colors.onAccent}
      progress={isLocked ? progress / target : 0}
    >
      <Icon
        name={ICONS[code]}
        color={isLocked ? 'fieldOutline' : 'onAccent'}
        style={{ fontSize: ICON_FONT_SIZES[size] }}
      />
    </Chainring>
  );
}
