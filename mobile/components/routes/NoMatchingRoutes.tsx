import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '#mobile/components/ui/StateViews.tsx';

export function NoMatchingRoutes({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'noMatches' });
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('title')}
      message={t('message', { searchText: searchText.trim() })}
    />
  );
}
