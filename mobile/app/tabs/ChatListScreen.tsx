import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSum } from '@bunchline/core/statistics.ts';
import { SyncFallback } from '#mobile/components/chat/ChatLoader.tsx';
import { ChatActionSheet } from '#mobile/components/chat/list/ChatActionSheet.tsx';
import { ChatListNotices } from '#mobile/components/chat/list/ChatListNotices.tsx';
import { ChatRow } from '#mobile/components/chat/list/ChatRow.tsx';
import { ModerationMenu } from '#mobile/components/chat/list/ModerationMenu.tsx';
import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useChatList, type ChatListItem } from '#mobile/lib/hooks/useChatList.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

/** A muted chat counts only its mentions. */
function getBadgeCount(items: ChatListItem[]): number {
  return getSum(items.map(({ chat }) => (chat.muted ? chat.unreadMentionCount : chat.unreadCount)));
}

export function ChatListScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const items = useChatList();
  const scrollProps = useScrollProps({ isPadded: false, onRefresh: useAccount().chat.syncChats });
  const [selectedChat, setSelectedChat] = useState<StoredChat | null>(null);

  const badgeCount = getBadgeCount(items);
  useEffect(() => {
    navigation.setOptions({ tabBarBadge: badgeCount > 0 ? badgeCount : undefined });
  }, [badgeCount, navigation]);

  const openNewGroup = (): void => navigation.navigate('NewGroup');
  const headerActions = (
    <>
      <ModerationMenu />
      <IconButton icon="add" label={t('list.newGroup')} variant="primary" onPress={openNewGroup} />
    </>
  );
  const noGroupsState = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('list.noGroupsTitle')}
      message={t('list.noGroupsMessage')}
      action={{ label: t('list.startChat'), onPress: openNewGroup }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<LargeHeader title={t('list.title')} actions={headerActions} />}
    >
      {items.length === 0 ? (
        <SyncFallback />
      ) : (
        <FlashList
          {...scrollProps}
          data={items}
          keyExtractor={({ chat }) => chat.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={ChatListNotices}
          ListFooterComponent={items.length === 1 ? noGroupsState : null}
          renderItem={({ item }) => (
            <ChatRow
              {...item}
              onPress={() => navigation.navigate('ChatThread', { chatId: item.chat.id })}
              onLongPress={() => setSelectedChat(item.chat)}
            />
          )}
        />
      )}
      <ChatActionSheet chat={selectedChat} onClose={() => setSelectedChat(null)} />
    </Screen>
  );
}
