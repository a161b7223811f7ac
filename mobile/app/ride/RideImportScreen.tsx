import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { ImportCard } from '#mobile/components/rideImport/ImportCard.tsx';
import { ImportSources } from '#mobile/components/rideImport/ImportSources.tsx';
import { UploadCard } from '#mobile/components/rideImport/UploadCard.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { OfflineNotice } from '#mobile/components/ui/OfflineNotice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import { useRideImports } from '#mobile/lib/hooks/useRideImports.ts';
import type { LocalFile } from '#mobile/lib/native/files.ts';

function RecentImports(): ReactNode {
  const { t } = useTranslation('rideImport');
  const uploads = useStore(useAccount().rideImports.uploads);
  const query = useRideImports();
  const rideImports = query.data ?? [];
  // The screen's own notice explains the offline state.
  const needsFallback = !query.data && !query.isPaused;
  if (!needsFallback && uploads.length + rideImports.length === 0) {
    return (
      <EmptyState icon="cloud-upload-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
    );
  }
  return (
    <>
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
      {rideImports.map((rideImport) => (
        <ImportCard key={rideImport.id} rideImport={rideImport} />
      ))}
      {needsFallback && <QueryFallback query={query} />}
    </>
  );
}

/** `file` is one that another app has passed to this one. */
type RideImportScreenProps = StaticScreenProps<{ file: LocalFile } | undefined>;

export function RideImportScreen({ route }: RideImportScreenProps): ReactNode {
  const { t } = useTranslation('rideImport');
  const { rideImports } = useAccount();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const file = route.params?.file;

  useEffect(() => {
    if (file) {
      rideImports.importFile(file);
    }
  }, [file, rideImports]);

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('chooseFiles')}
          isDisabled={!isOnline}
          onPress={() => void rideImports.pickFiles().catch(showError)}
        />
      }
    >
      <OfflineNotice message={t('offline')} />
      <RecentImports />
      <ImportSources />
    </Screen>
  );
}
