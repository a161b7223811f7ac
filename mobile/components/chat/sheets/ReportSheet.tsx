import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Message } from '@bunchline/core/contract/messages.ts';
import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
  reportMessageRequestSchema,
  type ReportMessageRequest,
} from '@bunchline/core/contract/moderation.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';

const formSchema = reportMessageRequestSchema.required();

interface ReportSheetProps {
  /** Undefined hides the sheet. What was typed stays until a report is sent. */
  message: Message | undefined;
  /** A sender who is still a member can also be blocked. */
  memberIds: string[];
  onClose: () => void;
}

export function ReportSheet({ message, memberIds, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const { changeMessage, changeBlock } = useAccount().chat;
  const getName = useMemberNames();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { comment: '' },
  });
  const { control, reset } = form;
  const { value: selectedReason, onChange: selectReason } = useController({
    control,
    name: 'reason',
  }).field;
  const [userIdToBlock, setUserIdToBlock] = useState<string | null>(null);
  const shouldBlock = userIdToBlock === message?.senderId;

  async function enqueueReport(report: ReportMessageRequest): Promise<void> {
    if (message) {
      await changeMessage({
        type: 'report',
        chatId: message.chatId,
        messageId: message.id,
        report,
      });
      if (shouldBlock) {
        await changeBlock({ userId: message.senderId, isBlocked: true });
      }
      onClose();
      reset();
      setUserIdToBlock(null);
      showToast(t('report.queued'), 'success');
    }
  }

  const { submitForm } = useFormSubmit(form, 'comment', enqueueReport);

  return (
    <Sheet
      isVisible={message !== undefined}
      title={t('report.title')}
      footer={
        <Button label={t('report.submit')} isDisabled={!selectedReason} onPress={submitForm} />
      }
      onClose={onClose}
    >
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('report.disclosure')}
      </Text>
      <ListGroup>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`report.reasons.${reason}`)}
            accessory="radio"
            isChecked={reason === selectedReason}
            onPress={() => selectReason(reason)}
          />
        ))}
      </ListGroup>
      <FormTextField
        control={control}
        name="comment"
        label={t('report.comment')}
        invalidMessage={t('report.commentInvalid', { maxLength: MAX_REPORT_COMMENT_LENGTH })}
      />
      {message && memberIds.includes(message.senderId) && (
        <ListGroup footer={t('blocks.blockMessage')}>
          <ListRow
            title={t('report.alsoBlock', { name: getName(message.senderId) })}
            accessory="switch"
            isChecked={shouldBlock}
            onPress={() => setUserIdToBlock(shouldBlock ? null : message.senderId)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
