import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideImport } from '@bunchline/core/contract/rideImports.ts';
import { FileHeading } from '#mobile/components/ui/FileHeading.tsx';
import { ProgressBar } from '#mobile/components/ui/ProgressBar.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

import { listOutcomeCounts } from './outcomes.ts';

interface ImportProgressProps {
  rideImport: RideImport;
  /** Shown after the file name. */
  accessory?: ReactNode;
}

/** The file name of an import, with its progress or, once it is done, its date. */
export function ImportProgress({ rideImport, accessory }: ImportProgressProps): ReactNode {
  const { t } = useTranslation('rideImport', { keyPrefix: 'progress' });
  const { formatDayAndTime, formatNumber } = useFormatters();
  const todayMs = useTodayMs();
  const { fileName, createdAt, fileCount, otherFileCount } = rideImport;
  if (rideImport.status === 'done') {
    return (
      <FileHeading
        fileName={fileName}
        caption={formatDayAndTime(createdAt, todayMs)}
        action={accessory}
      />
    );
  }

  const totalCount = fileCount - otherFileCount;
  const doneCount = listOutcomeCounts(rideImport).reduce((sum, { count }) => sum + count, 0);
  const caption =
    totalCount > 1
      ? t('importing', { done: formatNumber(doneCount), total: formatNumber(totalCount) })
      : t('reading');
  return (
    <>
      <FileHeading fileName={fileName} caption={caption} action={accessory} />
      <ProgressBar label={t('label')} progress={doneCount / Math.max(totalCount, 1)} />
      <Text variant="caption" color="onSurfaceTertiary">
        {t('hint')}
      </Text>
    </>
  );
}
