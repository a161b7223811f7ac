import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { RouteUploadStatus } from '#mobile/components/routes/RouteUploadStatus.tsx';
import { useFilePicker } from '#mobile/components/routes/useFilePicker.ts';
import { Button, type ButtonAction } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { FileHeading } from '#mobile/components/ui/FileHeading.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRouteLoad } from '#mobile/lib/hooks/useRoutes.ts';
import type { LocalFile } from '#mobile/lib/native/files.ts';
import { isOversizedRouteFile } from '#mobile/lib/services/routes/routeService.ts';

const BYTES_PER_KILOBYTE = 1024;
const FILE_KINDS = ['route', 'ride'] as const;
type FileKind = (typeof FILE_KINDS)[number];

function FileCard({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'import' });
  const { formatNumber } = useFormatters();
  const sizeKb = file.sizeBytes / BYTES_PER_KILOBYTE;
  const sizeMb = file.sizeBytes / BYTES_PER_KILOBYTE ** 2;
  const caption =
    sizeMb < 1
      ? t('kilobytes', { value: formatNumber(Math.ceil(sizeKb)) })
      : t('megabytes', { value: formatNumber(sizeMb, 1) });
  return (
    <Card>
      <FileHeading fileName={file.name} caption={caption} />
    </Card>
  );
}

interface FileKindChoiceProps {
  value: FileKind;
  onChange: (kind: FileKind) => void;
}

function FileKindChoice({ value, onChange }: FileKindChoiceProps): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'import' });
  return (
    <ListGroup title={t('question')}>
      {FILE_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={kind === 'route' ? 'map-outline' : 'bicycle-outline'}
          title={t(`${kind}Choice`)}
          subtitle={t(`${kind}ChoiceHint`)}
          accessory="radio"
          isChecked={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ListGroup>
  );
}

function RouteFileNotice({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation('routes');
  return isOversizedRouteFile(file) ? (
    <Notice tone="error" message={t('errors.route_too_large')} />
  ) : (
    <Notice icon="people" title={t('import.visibility')} message={t('import.visibilityDetails')} />
  );
}

type RouteImportScreenProps = StaticScreenProps<{
  file: LocalFile;
  /** Another app opened the file, so the rider must say whether it is a route or a ride. */
  mayBeRide?: boolean;
}>;

export function RouteImportScreen({ route: { params } }: RouteImportScreenProps): ReactNode {
  const { file, mayBeRide } = params;
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const { routes, outbox } = useAccount();
  const [kind, setKind] = useState<FileKind>('route');
  const importing = useMutation({ mutationFn: routes.importRoute, onError: useErrorToast() });
  const { upload } = useRouteLoad(importing.data ?? null, ({ id }) =>
    navigation.dispatch(StackActions.replace('RouteDetail', { routeId: id })),
  );
  const pickAnotherFile = useFilePicker(async (newFile) => {
    navigation.dispatch(StackActions.replace('RouteImport', { file: newFile }));
    if (upload) {
      await outbox.discardEntry(upload.id);
    }
  });

  function getMainAction(): ButtonAction {
    if (kind === 'ride') {
      const action = StackActions.replace('RideImport', { file });
      return { label: t('import.submitRide'), onPress: () => navigation.dispatch(action) };
    }
    if (isOversizedRouteFile(file) || upload?.errorCode) {
      return { label: t('import.pickAnother'), onPress: pickAnotherFile };
    }
    return upload
      ? { label: t('common:actions.done'), onPress: () => navigation.goBack() }
      : { label: t('import.submit'), onPress: () => importing.mutate(file) };
  }

  return (
    <Screen
      header={<Header title={t(mayBeRide ? 'import.openTitle' : 'import.title')} />}
      footer={<Button {...getMainAction()} isLoading={importing.isPending} />}
    >
      {upload ? (
        <RouteUploadStatus upload={upload} />
      ) : (
        <>
          <FileCard file={file} />
          {mayBeRide && <FileKindChoice value={kind} onChange={setKind} />}
          {kind === 'route' && <RouteFileNotice file={file} />}
        </>
      )}
    </Screen>
  );
}
