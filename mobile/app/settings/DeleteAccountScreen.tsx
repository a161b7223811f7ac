import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionTeamNotice } from '#mobile/components/account/DeletionTeamNotice.tsx';
import { ExportDataRow, useIsExportingData } from '#mobile/components/account/ExportDataRow.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { OfflineNotice } from '#mobile/components/ui/OfflineNotice.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';

const TOPIC_ICONS = {
  profile: 'person-outline',
  rides: 'bicycle-outline',
  media: 'images-outline',
  messages: 'chatbubbles-outline',
  courses: 'flag-outline',
} as const;

function TopicRow({ topic }: { topic: keyof typeof TOPIC_ICONS }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion.topics' });
  return (
    <ListRow
      icon={TOPIC_ICONS[topic]}
      title={t(`${topic}.title`)}
      subtitle={t(`${topic}.details`)}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { session } = useServices();
  const { email, membership } = useCurrentUser();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const isExporting = useIsExportingData();
  const mutation = useMutation({
    mutationFn: session.deleteAccount,
    onSuccess: () => showToast(t('done')),
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('confirmTitle'),
      message: t('confirmMessage', { email }),
      confirmLabel: t('confirm'),
      isDestructive: true,
      onConfirm: () => mutation.mutateAsync(),
    });
  }

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <Button
          label={t('action')}
          variant="destructive"
          size="large"
          isDisabled={isExporting}
          isLoading={mutation.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <OfflineNotice message={t('offline')} />
      {membership && <DeletionTeamNotice />}
      <Text color="onSurfaceVariant">{t('intro')}</Text>
      <ListGroup>
        <ExportDataRow />
      </ListGroup>
      <ListGroup title={t('erasedTitle')}>
        <TopicRow topic="profile" />
        <TopicRow topic="rides" />
        <TopicRow topic="media" />
      </ListGroup>
      <ListGroup title={t('keptTitle')}>
        <TopicRow topic="messages" />
        <TopicRow topic="courses" />
      </ListGroup>
    </Screen>
  );
}
