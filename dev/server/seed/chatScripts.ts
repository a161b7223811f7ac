import type { MediaKind } from '@bunchline/core/contract/media.ts';
import type { ReportMessageRequest } from '@bunchline/core/contract/moderation.ts';

/** Members are referred to by their first name. */
export interface ScriptedMessage {
  sender: string;
  body?: string;
  kind?: MediaKind;
  /** Shares the route with this name as a card. */
  routeName?: string;
  /** Shares the sender's latest ride as a card. */
  sharesRide?: boolean;
  /** How many messages earlier in the chat the quoted one is. */
  replyOffset?: number;
  reactions?: Record<string, string>;
  editedBody?: string;
  isDeleted?: boolean;
  report?: ReportMessageRequest & { reporter: string };
}

export interface Conversation {
  ageDays: number;
  startHour: number;
  messages: ScriptedMessage[];
}

export interface ChatScript {
  conversations: Conversation[];
  /** How many of the latest messages a member has not viewed. The others have viewed all. */
  unreadCounts: Record<string, number>;
}

export const TEAM_CHANNEL_SCRIPT: ChatScript = {
  unreadCounts: { Maya: 4, Tomás: 2, Priya: 3, Hana: 7, Owen: 4 },
  conversations: [
    {
      ageDays: 6,
      startHour: 18,
      messages: [
        {
          sender: 'Priya',
          body: 'Winter kit order closes at the end of the month. Size chart and form: https://example.com/ridgeway/kit',
          reactions: { Maya: '👍', Jonas: '👍', Hana: '👍', Noor: '❤️' },
        },
        { sender: 'Owen', body: 'Does the jacket come up small like last year’s?' },
        {
          sender: 'Priya',
          body: 'It does. Go one size up if you want a layer under it.',
          replyOffset: 1,
        },
        { sender: 'Owen', body: 'Or if you like cake', reactions: { Sam: '😂', Elin: '😂' } },
      ],
    },
    {
      ageDays: 4,
      startHour: 12,
      messages: [
        { sender: 'Luca', body: 'Anyone know what this noise is? Only out of the saddle' },
        { sender: 'Luca', kind: 'voice' },
        { sender: 'Sam', body: 'Bottom bracket. It’s always the bottom bracket.', replyOffset: 1 },
        { sender: 'Maya', body: 'Grease the pedal threads first. Mine sounded exactly like that.' },
        {
          sender: 'Luca',
          body: 'Pedals! Silent now. Coffee is on me @Maya Lindqvist',
          reactions: { Maya: '🙌' },
        },
      ],
    },
    {
      ageDays: 2,
      startHour: 19,
      messages: [
        { sender: 'Jonas', sharesRide: true, reactions: { Luca: '💪', Sam: '🔥' } },
        {
          sender: 'Tomás',
          body: 'Great chaingang last time out. Smoothest we have been all year.',
        },
        {
          sender: 'Tomás',
          body: 'One thing to work on: ease off as you pull over, so the rider behind doesn’t have to surge to come through.',
          reactions: { Chloé: '👍', Jonas: '👍', Maya: '👍', Luca: '💪' },
        },
        { sender: 'Jonas', body: 'Bin day is Tuesday, not Monday', isDeleted: true },
        { sender: 'Jonas', body: 'Sorry, wrong chat' },
        {
          sender: 'Maximiliane',
          body: 'Fresh gravel on the Mill Lane descent, second left-hander. Take it wide and slow.',
          reactions: { Priya: '🙏', Elin: '🙏' },
        },
      ],
    },
    {
      ageDays: 1,
      startHour: 8,
      messages: [
        {
          sender: 'Chloé',
          kind: 'image',
          body: 'Worth the 5:30 alarm',
          reactions: { Maya: '❤️', Priya: '❤️', Hana: '❤️', Tomás: '🔥', Sam: '🔥' },
        },
        { sender: 'Maya', body: 'That light! Count me in next time', replyOffset: 1 },
        {
          sender: 'Priya',
          body: 'Club run tomorrow: 17:00 from Market Square, 60 km, pizza afterwards.',
          editedBody: 'Club run tomorrow: 17:30 from Market Square, 60 km, pizza afterwards.',
          reactions: { Maya: '👍', Jonas: '👍', Noor: '👍', Luca: '👍', Owen: '☕' },
        },
        { sender: 'Noor', body: 'Will there be a steady group? I’m just over a cold' },
        {
          sender: 'Maya',
          body: 'I’ll ride steady with you, I have intervals in the morning',
          replyOffset: 1,
          reactions: { Noor: '❤️' },
        },
      ],
    },
    {
      ageDays: 0,
      startHour: 9,
      messages: [
        { sender: 'Priya', body: 'Forecast says dry, with a westerly. Tailwind home for once.' },
        {
          sender: 'Tomás',
          body: '@Maya Lindqvist could you lead the steady group? 26 km/h, nobody gets dropped.',
        },
        { sender: 'Elin', body: 'Steady for me too' },
        { sender: 'Sam', body: 'Fast group here. I’ll bring the spare tubes 🚴' },
      ],
    },
  ],
};

/** The first member creates the group. */
export const GROUP_SCRIPTS: (ChatScript & { name: string; members: [string, ...string[]] })[] = [
  {
    name: 'Race squad',
    members: ['Tomás', 'Maya', 'Jonas', 'Chloé', 'Luca', 'Sam'],
    unreadCounts: { Maya: 2, Tomás: 1 },
    conversations: [
      {
        ageDays: 3,
        startHour: 20,
        messages: [
          {
            sender: 'Tomás',
            body: 'Plan for the road race: Luca covers the early moves, everyone else keeps Chloé out of the wind until the last climb.',
          },
          { sender: 'Chloé', body: 'No pressure then', reactions: { Luca: '😂', Maya: '😂' } },
          {
            sender: 'Maya',
            body: 'I can take the crosswind stretch after the feed',
            reactions: { Tomás: '👍' },
          },
        ],
      },
      {
        ageDays: 0,
        startHour: 7,
        messages: [
          { sender: 'Jonas', body: 'I have room for two more bikes in the van' },
          {
            sender: 'Luca',
            body: 'One for me please. @Tomás Ferreira what time is sign-on?',
            replyOffset: 1,
          },
        ],
      },
    ],
  },
  {
    name: 'Alps trip',
    members: ['Priya', 'Maya', 'Tomás', 'Elin', 'Hana', 'Owen', 'Maximiliane'],
    unreadCounts: { Priya: 1 },
    conversations: [
      {
        ageDays: 2,
        startHour: 13,
        messages: [
          {
            sender: 'Priya',
            body: 'Chalet is booked! Seven beds and a locked garage.',
            reactions: { Maya: '🎉', Elin: '🎉', Hana: '🎉' },
          },
          { sender: 'Hana', body: 'Is 34×30 low enough for the Galibier?' },
          {
            sender: 'Tomás',
            body: 'On day one, yes. By day four you will want a 34 at the back.',
            replyOffset: 1,
          },
          {
            sender: 'Priya',
            routeName: 'Three cols and a café',
            body: 'A dress rehearsal, closer to home',
          },
          { sender: 'Elin', body: 'Deposit sent' },
        ],
      },
    ],
  },
  {
    name: 'Kit swap',
    members: ['Sam', 'Maya', 'Owen', 'Noor', 'Jonas', 'Hana'],
    unreadCounts: {},
    conversations: [
      {
        ageDays: 5,
        startHour: 17,
        messages: [
          { sender: 'Noor', body: 'Overshoes, size 38, worn twice. Free to a good home.' },
          { sender: 'Hana', body: 'Yes please!', replyOffset: 1, reactions: { Noor: '👍' } },
          {
            sender: 'Owen',
            body: 'Gain 40 watts in a week with these capsules!! Use my code OWEN20 at https://example.com/megawatts',
            report: {
              reporter: 'Noor',
              reason: 'spam',
              comment: 'Third time he has posted this link.',
            },
          },
          { sender: 'Sam', body: 'Bike bits only in here please' },
        ],
      },
    ],
  },
];

/** Between the rider's and the coach's test logins. */
export const DIRECT_CHAT_SCRIPT: ChatScript = {
  unreadCounts: {},
  conversations: [
    {
      ageDays: 1,
      startHour: 18,
      messages: [
        { sender: 'Maya', sharesRide: true },
        { sender: 'Tomás', body: 'How did the legs feel on the last interval?' },
        { sender: 'Maya', body: 'Heavy, but I held the power. Slept badly all week.' },
        {
          sender: 'Tomás',
          body: 'Then keep the next one easy. The fitness is there, let it sink in.',
          reactions: { Maya: '👍' },
        },
        { sender: 'Maya', body: 'Will do, thanks' },
      ],
    },
  ],
};
