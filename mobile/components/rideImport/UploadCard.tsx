import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '#mobile/components/ui/Card.tsx';
import { FileHeading } from '#mobile/components/ui/FileHeading.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { ProgressBar } from '#mobile/components/ui/ProgressBar.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { getErrorCode } from '#mobile/lib/errors.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';
import type { ImportUpload } from '#mobile/lib/services/rides/rideImportService.ts';

const PERMANENT_ERROR_CODES = [
  'file_unreadable',
  'file_missing',
  'import_too_large',
  'payload_too_large',
];

function UploadProgress({ fileName, progress }: { fileName: string; progress: number }): ReactNode {
  const { t } = useTranslation('rideImport', { keyPrefix: 'upload' });
  // iOS ends the upload when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card>
      <FileHeading
        fileName={fileName}
        caption={t('sending', { percent: Math.floor(progress * 100) })}
      />
      <ProgressBar label={t('label')} progress={progress} />
      <Text variant="caption" color="onSurfaceTertiary">
        {t('hint')}
      </Text>
    </Card>
  );
}

export function UploadCard({ upload }: { upload: ImportUpload }): ReactNode {
  const { t } = useTranslation(['rideImport', 'common']);
  const { rideImports } = useAccount();
  const { id, fileName, progress, error } = upload;
  const hasFailed = error !== null;
  if (!hasFailed && progress !== null) {
    return <UploadProgress fileName={fileName} progress={progress} />;
  }

  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () => rideImports.retryUpload(upload),
  };
  return (
    <Card>
      <FileHeading
        fileName={fileName}
        caption={t(hasFailed ? 'upload.failed' : 'upload.waiting')}
        action={
          <IconButton
            icon="close"
            variant="plain"
            label={t('upload.remove', { fileName })}
            onPress={() => rideImports.removeUpload(id)}
          />
        }
      />
      {hasFailed && (
        <Notice
          tone="error"
          message={translateError(error)}
          action={PERMANENT_ERROR_CODES.includes(getErrorCode(error)) ? undefined : retryAction}
        />
      )}
    </Card>
  );
}
