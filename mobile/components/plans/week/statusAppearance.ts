import type { DaySummary } from '@bunchline/core/contract/plans.ts';
import type { IconName } from '#mobile/components/ui/Icon.tsx';
import type { Tone } from '#mobile/constants/theme.ts';

export const STATUS_APPEARANCE: Record<DaySummary['status'], { tone: Tone; icon: IconName }> = {
  rest: { tone: 'neutral', icon: 'remove' },
  unplanned: { tone: 'neutral', icon: 'bicycle' },
  planned: { tone: 'info', icon: 'ellipse-outline' },
  completed: { tone: 'success', icon: 'checkmark-circle' },
  partial: { tone: 'warning', icon: 'contrast' },
  missed: { tone: 'error', icon: 'close-circle' },
};
