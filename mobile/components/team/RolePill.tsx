import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@bunchline/core/contract/teams.ts';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import type { Tone } from '#mobile/constants/theme.ts';

const ROLE_TONES: Record<Role, Tone> = { rider: 'neutral', coach: 'info', admin: 'primary' };

export function RolePill({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation('team');
  return <StatusPill label={t(`roles.${role}`)} tone={ROLE_TONES[role]} />;
}
