import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

const MUTATION_KEY = ['dataExport'];

/** True also for an export that was started on another screen. */
export function useIsExportingData(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Downloads the user's data as a ZIP file and opens the share sheet. */
export function ExportDataRow(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'export' });
  const { colors } = useTheme();
  const { files } = useAccount();
  const title = t('fileTitle', { date: useTodayDate() });
  const isExporting = useIsExportingData();
  const showError = useErrorToast();
  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => files.shareDownload('/me/export', { title, extension: 'zip' }),
    onError: showError,
  });

  return (
    <ListRow
      icon="download-outline"
      title={t('action')}
      subtitle={isExporting ? t('inProgress') : t('summary')}
      accessory="none"
      trailing={isExporting && <ActivityIndicator aria-hidden color={colors.primary} />}
      onPress={isExporting ? undefined : () => mutation.mutate()}
    />
  );
}
