import { useTranslation } from 'react-i18next';

import type { RouteSummary } from '@bunchline/core/contract/routes.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

type RouteTotals = Pick<RouteSummary, 'distanceM' | 'ascentM'>;

/** Formats a route's distance and, if it has elevation data, its ascent as one line. */
export function useRouteSummaryFormatter(): (route: RouteTotals) => string {
  const { t } = useTranslation('routes');
  const { formatDistance, formatElevation } = useFormatters();
  return ({ distanceM, ascentM }) => {
    const distance = formatDistance(distanceM).text;
    return ascentM === null
      ? distance
      : t('stats.summary', { distance, ascent: formatElevation(ascentM).text });
  };
}
