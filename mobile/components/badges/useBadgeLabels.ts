import { useTranslation } from 'react-i18next';

import type { UserBadge } from '@bunchline/core/contract/scoring.ts';
import { BADGE_RULES, type BadgeCode } from '@bunchline/core/scoring/badges.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import type { Measurement } from '#mobile/lib/i18n/measurementFormatters.ts';

interface BadgeLabels {
  name: string;
  rule: string;
  /** "10 Mar 2027" once earned, otherwise "72 of 100 km" or "Locked". */
  formatStatus: (badge: UserBadge) => string;
}

export function useBadgeLabels(code: BadgeCode): BadgeLabels {
  const { t } = useTranslation('scoring', { keyPrefix: 'badges' });
  const { formatDate, formatDistance, formatElevation, formatNumber } = useFormatters();
  const { metric, target } = BADGE_RULES[code];

  function formatAmount(amount: number): Pick<Measurement, 'value' | 'text'> {
    switch (metric) {
      case 'maxDistanceM':
      case 'totalDistanceM':
        return formatDistance(amount, 0);
      case 'maxAscentM':
      case 'totalAscentM':
        return formatElevation(amount);
      case 'rideCount':
      case 'weekStreak':
      case 'maxTss':
        return { value: formatNumber(amount), text: t(`amounts.${metric}`, { count: amount }) };
    }
  }

  function formatStatus({ earnedAt, progress }: UserBadge): string {
    if (earnedAt !== null) {
      return formatDate(earnedAt);
    }
    if (progress === undefined) {
      return t('locked');
    }
    const { value } = formatAmount(progress);
    // Rounding would otherwise show 99.7 km as "100 of 100 km".
    return value === formatAmount(target).value
      ? t('nearlyEarned')
      : t('progress', { value, target: formatAmount(target).text });
  }

  return {
    name: t(`names.${code}`),
    rule: t(`rules.${metric}`, { target: formatAmount(target).text }),
    formatStatus,
  };
}
