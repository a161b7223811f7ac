import type { Member } from '@bunchline/core/contract/teams.ts';
import { i18n } from '#mobile/lib/i18n/index.ts';

/** A member has no name between joining and completing Profile Setup. */
export function getMemberName({ displayName }: Pick<Member, 'displayName'>): string {
  return displayName ?? i18n.t('team:unnamedMember');
}
