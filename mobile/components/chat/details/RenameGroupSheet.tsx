import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupNameField, useGroupNameForm } from '#mobile/components/chat/GroupNameField.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

interface RenameGroupSheetProps {
  chat: StoredChat;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameGroupSheet({ chat, isVisible, onClose }: RenameGroupSheetProps): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const { changeChat } = useAccount().chat;
  const form = useGroupNameForm(chat.name, async (name) => {
    await changeChat({ type: 'rename', chatId: chat.id, name });
    onClose();
  });
  return (
    <Sheet
      isVisible={isVisible}
      title={t('group.rename')}
      footer={<Button label={t('common:actions.save')} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <GroupNameField form={form} autoFocus />
    </Sheet>
  );
}
