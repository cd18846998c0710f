import * as z from 'zod';
import { CLOSED_REASONS, THREAD_PAGE_SIZE, type ClosedReason } from '../chatRules';
import { MAX_PAGE_SIZE, PAGE_SIZE, TEXT_LIMITS } from '../limits';
import { person } from './accounts';
import { id, instant, pageOf, text } from './common';
import { cover } from './media';

const MAX_SEQ = 2 ** 31 - 1;
const BAD_SEQ = 'A position in a conversation is a whole number, 0 or more';
const BAD_LIMIT = `Limit must be a whole number, 1 to ${MAX_PAGE_SIZE}`;

const seq = z.int(BAD_SEQ).min(0, BAD_SEQ).max(MAX_SEQ, BAD_SEQ);
const seqInQuery = z.coerce.number(BAD_SEQ).pipe(seq);
const limit = z.coerce.number(BAD_LIMIT).int(BAD_LIMIT).min(1, BAD_LIMIT).max(MAX_PAGE_SIZE, BAD_LIMIT);

export const message = z.object({
  id,
  conversationId: id,
  seq: z.int().describe('1, 2, 3 and so on in each conversation, with no gaps'),
  senderId: id,
  body: z.string(),
  sentAt: instant,
  clientId: id,
});

const ownUnread = z.int().nullable().describe('Null for the other party, whose reading is private');

export const conversation = z.object({
  id,
  listingId: id,
  buyerId: id,
  sellerId: id,
  horse: z.object({ name: z.string(), cover: cover.nullable(), available: z.boolean() }),
  person: person.describe('The other party'),
  lastMessage: message.nullable(),
  lastMessageAt: instant.nullable(),
  readSeq: z.int().describe('How far you have read'),
  unread: z.int().describe("The other party's messages after `readSeq`"),
  buyerUnread: ownUnread,
  sellerUnread: ownUnread,
  closed: z
    .enum(Object.keys(CLOSED_REASONS) as ClosedReason[])
    .nullable()
    .describe('Why it is read-only'),
});

export const inboxPage = pageOf(conversation).extend({
  unreadConversations: z.int().describe('In the whole Inbox'),
});

export const inboxQuery = z.object({ cursor: z.string().optional(), limit: limit.default(PAGE_SIZE) });
export const newConversation = z.object({ listingId: id });
export const readPosition = z.object({ seq });

export const threadQuery = z
  .object({ before: seqInQuery.optional(), after: seqInQuery.optional(), limit: limit.default(THREAD_PAGE_SIZE) })
  .refine(({ before, after }) => before === undefined || after === undefined, {
    path: ['after'],
    message: 'Give before or after, not both',
  });

export const blockParams = z.object({ userId: id });

export const push = z.object({ title: z.string(), body: z.string(), conversationId: id, messageId: id });

const sendFrame = z.object({
  type: z.literal('send'),
  conversationId: id,
  clientId: id,
  body: text('Message', TEXT_LIMITS.message),
});

export const clientFrame = z.discriminatedUnion(
  'type',
  [z.object({ type: z.literal('auth'), token: z.string() }), sendFrame, z.object({ type: z.literal('ping') })],
  'A frame is a JSON object whose type is auth, send or ping',
);

export type Message = z.infer<typeof message>;
export type Conversation = z.infer<typeof conversation>;
export type InboxPage = z.infer<typeof inboxPage>;
export type Push = z.infer<typeof push>;
export type SendFrame = z.infer<typeof sendFrame>;
export type ClientFrame = z.infer<typeof clientFrame>;
export type AckFrame = { type: 'ack'; clientId: string; messageId: string; seq: number; sentAt: string };

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | AckFrame
  | { type: 'error'; clientId?: string; status: number; code: string; message: string }
  | { type: 'message'; message: Message }
  | { type: 'push'; push: Push }
  /** Another of this person's devices has read a conversation, or blocked or unblocked someone. */
  | { type: 'changed' };
