import type { Generated } from 'kysely';

export interface ChatTables {
  chats: {
    id: Generated<string>;
    teamId: string;
    kind: 'team' | 'group';
    name: string;
    memberIds: string[];
  };
}
