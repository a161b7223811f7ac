import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FailedWriteNotice } from '#mobile/components/outbox/FailedWriteNotice.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { FileHeading } from '#mobile/components/ui/FileHeading.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { ProgressBar } from '#mobile/components/ui/ProgressBar.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';
import type { RouteUpload } from '#mobile/lib/services/routes/routeService.ts';

/** A file that is waiting for a connection, is being uploaded or was rejected. */
export function RouteUploadStatus({ upload }: { upload: OutboxEntry<RouteUpload> }): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'import' });
  const { routes, outbox } = useAccount();
  const showError = useErrorToast();
  const progress = useStore(routes.uploadProgress, (progressById) => progressById[upload.id]);
  const { fileName } = upload.payload;

  function discardUpload(): void {
    outbox.discardEntry(upload.id).catch(showError);
  }

  if (upload.errorCode !== null) {
    return <FailedWriteNotice entry={upload} title={t('failed', { fileName })} />;
  }
  if (progress === undefined) {
    return (
      <Card>
        <FileHeading
          fileName={fileName}
          caption={t('waiting')}
          action={
            <IconButton icon="close" variant="plain" label={t('cancel')} onPress={discardUpload} />
          }
        />
      </Card>
    );
  }
  return (
    <Card>
      <FileHeading fileName={fileName} caption={t(progress < 1 ? 'uploading' : 'reading')} />
      <ProgressBar label={t('uploading')} progress={progress} />
    </Card>
  );
}
