import { useFocusEffect, type StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChatLoader } from '#mobile/components/chat/ChatLoader.tsx';
import {
  ComposerArea,
  type ComposerTarget,
} from '#mobile/components/chat/composer/ComposerArea.tsx';
import { FailedChangeNotice } from '#mobile/components/chat/FailedChangeNotice.tsx';
import { MessageSheets, type SheetTarget } from '#mobile/components/chat/sheets/MessageSheets.tsx';
import type { FollowUpAction } from '#mobile/components/chat/sheets/useMessageActions.ts';
import { MessageList } from '#mobile/components/chat/thread/MessageList.tsx';
import type { MessageHandlers } from '#mobile/components/chat/thread/MessageRow.tsx';
import { ThreadHeader } from '#mobile/components/chat/thread/ThreadHeader.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useBottomInset } from '#mobile/components/layout/useBottomInset.ts';
import { playHaptic } from '#mobile/components/ui/haptics.ts';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useThread } from '#mobile/lib/hooks/useThread.ts';
import type { ThreadMessage } from '#mobile/lib/services/chat/pendingChanges.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';
import { getRowKey, type ThreadRow } from '#mobile/lib/services/chat/threadRows.ts';

/** State about one message, which follows that message's changes and ends with its deletion. */
function useMessageTarget<Target extends { message: ThreadMessage }>(
  rows: ThreadRow[],
): [Target | null, (target: Target | null) => void] {
  const [target, setTarget] = useState<Target | null>(null);
  if (!target) {
    return [null, setTarget];
  }
  const rowKey = getRowKey(target.message);
  const { message } = rows.find((row) => row.key === rowKey) ?? target;
  return [message.deleted ? null : { ...target, message }, setTarget];
}

function ChatThread({ chat, messageId }: { chat: StoredChat; messageId?: string }): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { notifications, media } = useAccount();
  const showError = useErrorToast();
  const thread = useThread(chat, messageId);
  const { threadWindow, rows, generation, hasOlder, hasNewer } = thread;
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [composerTarget, setComposerTarget] = useMessageTarget<ComposerTarget>(rows);
  const [sheetTarget, setSheetTarget] = useMessageTarget<SheetTarget>(rows);
  const isEmpty = rows.length === 0 && !hasOlder && !hasNewer;

  useFocusEffect(
    useCallback(() => notifications.suppressChatNotifications(chat.id), [chat.id, notifications]),
  );
  useEffect(() => media.player.stopPlayback, [media]);

  function jumpToLatest(): void {
    if (hasNewer) {
      threadWindow.openRecent().catch(showError);
    } else {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }

  function startFollowUp(action: FollowUpAction, message: ThreadMessage): void {
    if (action === 'reply' || action === 'edit') {
      setComposerTarget({ action, message });
    } else {
      setSheetTarget({ sheet: action, message });
    }
  }

  function openSheet(target: SheetTarget): void {
    playHaptic('light');
    Keyboard.dismiss();
    setSheetTarget(target);
  }

  const handlers: MessageHandlers = {
    onOpenActions: (message) => openSheet({ sheet: 'actions', message }),
    onOpenReactions: (message) => openSheet({ sheet: 'reactions', message }),
    onPressQuote: (sequenceNumber) =>
      void threadWindow.focusMessage(sequenceNumber).catch(showError),
    onReply: (message) => {
      playHaptic('light');
      setComposerTarget({ action: 'reply', message });
    },
  };

  return (
    // The keyboard covers the home indicator, so the composer's bottom inset may go beneath it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.conversation}
    >
      <Screen
        isScrollable={false}
        header={<ThreadHeader chat={chat} />}
        contentStyle={styles.conversation}
      >
        <View style={styles.messages}>
          {generation > 0 && isEmpty && (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('thread.emptyTitle')}
              message={t(chat.kind === 'team' ? 'thread.emptyTeam' : 'thread.emptyGroup')}
            />
          )}
          {generation > 0 && !isEmpty && (
            <MessageList
              key={generation}
              chat={chat}
              thread={thread}
              listRef={listRef}
              handlers={handlers}
              onJumpToLatest={jumpToLatest}
            />
          )}
        </View>
        <View style={[styles.composer, { marginBottom: bottomInset }]}>
          <FailedChangeNotice />
          <ComposerArea
            chat={chat}
            target={composerTarget}
            onClearTarget={() => setComposerTarget(null)}
            onQueued={() => {
              setComposerTarget(null);
              jumpToLatest();
            }}
          />
        </View>
        <MessageSheets
          chat={chat}
          target={sheetTarget}
          onFollowUp={startFollowUp}
          onClose={() => setSheetTarget(null)}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ChatThreadScreen({
  route,
}: StaticScreenProps<{ chatId: string; messageId?: string }>): ReactNode {
  const { chatId, messageId } = route.params;
  return (
    <ChatLoader chatId={chatId}>
      {(chat) => <ChatThread key={chatId} chat={chat} messageId={messageId} />}
    </ChatLoader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  conversation: { flex: 1, backgroundColor: colors.surfaceContainerLow },
  messages: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  composer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));
