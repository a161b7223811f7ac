import { AddChatMembersScreen } from './AddChatMembersScreen.tsx';
import { BlockedMembersScreen } from './BlockedMembersScreen.tsx';
import { ChatDetailsScreen } from './ChatDetailsScreen.tsx';
import { ChatThreadScreen } from './ChatThreadScreen.tsx';
import { NewGroupScreen } from './NewGroupScreen.tsx';
import { ReportsScreen } from './ReportsScreen.tsx';

export const chatScreens = {
  ChatThread: {
    screen: ChatThreadScreen,
    linking: 'chats/:chatId',
    // Swiping a message replies to it, so only the screen's edge goes back.
    options: { fullScreenGestureEnabled: false },
  },
  ChatDetails: ChatDetailsScreen,
  NewGroup: NewGroupScreen,
  AddChatMembers: AddChatMembersScreen,
  BlockedMembers: BlockedMembersScreen,
  Reports: ReportsScreen,
};
