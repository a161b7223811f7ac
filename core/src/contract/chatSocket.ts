import type { ErrorResponse } from './common.ts';
import type {
  AddViewsRequest,
  Message,
  SendMessageRequest,
  SetReactionRequest,
} from './messages.ts';

/** A client repeats `typing` at this interval while its user types. */
export const TYPING_INTERVAL_MS = 3000;

export interface SocketFailure {
  error: ErrorResponse;
}

/**
 * `database_unavailable`, `internal_error` and `rate_limited` are worth a retry, and
 * `invalid_session` is the socket's 401. `invalid_request`, `not_found`, `invalid_reply` and
 * `media_not_found` are rejections.
 */
export type MessageAck = { clientId: string } & ({ id: string; message: Message } | SocketFailure);

export interface ChatServerEvents {
  /** To the sending socket, after the commit. A repeated `clientId` gets the stored message. */
  'message:ack': (ack: MessageAck) => void;
  /** To the chat's members, the sender included. */
  'message:new': (message: Message) => void;
  /** To the chat's members: a message was edited or deleted, or the message that it quotes was. */
  'message:changed': (message: Message) => void;
  /** To the chat's members: the reactions of a message changed. */
  'reaction:set': (message: Message) => void;
  /** To the senders of these messages, each of which has a new viewer. */
  'view:add': (event: { chatId: string; messageIds: string[] }) => void;
  /** To the chat's other members. It expires unless it is repeated. */
  typing: (event: { chatId: string; userId: string }) => void;
}

/** The server stores a socket's `message:send` events to one chat in the order of their arrival. */
export interface ChatClientEvents {
  'message:send': (request: SendMessageRequest) => void;
  'reaction:set': (
    request: SetReactionRequest,
    acknowledge: (reply: { message: Message } | SocketFailure) => void,
  ) => void;
  'view:add': (
    request: AddViewsRequest,
    acknowledge: (reply: Partial<SocketFailure>) => void,
  ) => void;
  typing: (request: { chatId: string }) => void;
}
