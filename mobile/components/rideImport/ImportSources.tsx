import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';

const SOURCES = [
  { name: 'strava', icon: 'archive-outline' },
  { name: 'garmin', icon: 'watch-outline' },
  { name: 'other', icon: 'share-outline' },
] as const;

export function ImportSources(): ReactNode {
  const { t } = useTranslation('rideImport', { keyPrefix: 'sources' });
  return (
    <ListGroup title={t('title')} footer={t('footer')}>
      {SOURCES.map(({ name, icon }) => (
        <ListRow key={name} icon={icon} title={t(`${name}.title`)} subtitle={t(`${name}.steps`)} />
      ))}
    </ListGroup>
  );
}
