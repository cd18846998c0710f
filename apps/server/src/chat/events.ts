import type { Message } from '@horse-marketplace/domain/schemas/chat';
import type { Caller } from '../accounts/tokens';
import type { Context } from '../platform/context';

/** JSON leaves out symbol keys, so what is under this one reaches only the process that published it. */
export const IN_THIS_PROCESS = Symbol('in this process');

interface MessageEvent {
  messageId: string;
  senderId: string;
  recipientId: string;
  /** `origin` is the socket that sent it, which gets an ack instead. */
  [IN_THIS_PROCESS]?: { message: Message; origin?: object };
}

export const newMessages = ({ bus }: Context) => bus.channel<MessageEvent>('newMessages');

/** A read position or a block has changed, which the caller's other devices should show. */
export const inboxChanges = ({ bus }: Context) => bus.channel<Caller>('inboxChanges');
