import {
  IMPORT_OUTCOMES,
  type ImportOutcome,
  type RideImport,
} from '@bunchline/core/contract/rideImports.ts';
import type { IconName } from '#mobile/components/ui/Icon.tsx';
import type { Tone } from '#mobile/constants/theme.ts';

export const OUTCOME_APPEARANCE: Record<ImportOutcome, { icon: IconName; tone: Tone }> = {
  imported: { icon: 'checkmark', tone: 'success' },
  duplicate: { icon: 'copy-outline', tone: 'info' },
  skipped: { icon: 'remove', tone: 'neutral' },
  failed: { icon: 'alert', tone: 'error' },
};

/** The outcomes that an import's activities have so far. Photos and the like are not counted. */
export function listOutcomeCounts({
  outcomeCounts,
  otherFileCount,
}: RideImport): { outcome: ImportOutcome; count: number }[] {
  const counts = { ...outcomeCounts, skipped: outcomeCounts.skipped - otherFileCount };
  return IMPORT_OUTCOMES.map((outcome) => ({ outcome, count: counts[outcome] })).filter(
    ({ count }) => count > 0,
  );
}
