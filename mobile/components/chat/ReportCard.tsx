import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Report } from '@bunchline/core/contract/moderation.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { TitledCard } from '#mobile/components/ui/TitledCard.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { useResolveReport } from '#mobile/lib/hooks/useModeration.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

import { MessageAttachment } from './message/MessageAttachment.tsx';
import { MessageText } from './message/MessageText.tsx';

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { formatDayAndTime } = useFormatters();
  const getName = useMemberNames();
  const todayMs = useTodayMs();
  const requestConfirmation = useConfirmation();
  const { mutate: resolveReport, isPending, variables: resolution } = useResolveReport(report);
  const { message, comment } = report;

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('actions.deleteTitle'),
      message: t('actions.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
      onConfirm: () => resolveReport('deleteMessage'),
    });
  }

  return (
    <TitledCard
      title={t(`report.reasons.${report.reason}`)}
      summary={t('reports.reportedBy', { name: getName(report.reporterId) })}
    >
      {comment !== '' && <Text color="onSurfaceVariant">{t('reports.comment', { comment })}</Text>}
      <View style={styles.message}>
        <Text variant="label">{getName(message.senderId)}</Text>
        <MessageAttachment message={message} isOwn={false} />
        {message.body !== '' && <MessageText message={message} isOwn={false} />}
        <Text variant="caption" color="onSurfaceTertiary">
          {formatDayAndTime(message.createdAt, todayMs)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('reports.dismiss')}
          variant="neutral"
          isLoading={isPending && resolution === 'dismiss'}
          onPress={() => resolveReport('dismiss')}
          style={styles.button}
        />
        <Button
          label={t('actions.delete')}
          variant="destructive"
          isLoading={isPending && resolution === 'deleteMessage'}
          onPress={confirmDeletion}
          style={styles.button}
        />
      </View>
    </TitledCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.surfaceContainerHigh,
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
}));
