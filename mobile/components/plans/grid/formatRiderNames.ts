import type { GridRow } from '@bunchline/core/contract/plans.ts';
import { i18n } from '#mobile/lib/i18n/index.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

const MAX_NAME_COUNT = 4;

/** "Ada, Bo, Cy, Di and 21 more", for a confirmation. */
export function formatRiderNames(rows: GridRow[]): string {
  const names = rows.slice(0, MAX_NAME_COUNT).map(getMemberName).join(', ');
  const otherCount = rows.length - MAX_NAME_COUNT;
  return otherCount > 0 ? i18n.t('plans:selection.moreNames', { names, otherCount }) : names;
}
