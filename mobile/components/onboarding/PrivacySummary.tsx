import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';

const AUDIENCES = [
  { name: 'teammates', icon: 'people-outline' },
  { name: 'coaches', icon: 'clipboard-outline' },
  { name: 'owner', icon: 'lock-closed-outline' },
] as const;

/** Who sees which of a member's data. */
export function PrivacySummary(): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'join.privacy' });
  return (
    <ListGroup title={t('title')}>
      {AUDIENCES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`${name}.title`)}
          subtitle={t(`${name}.details`)}
        />
      ))}
    </ListGroup>
  );
}
