import type { Push } from '@horse-marketplace/domain/schemas/chat';

/** A sign-in that has given a push token. */
export interface PushTarget {
  sessionId: string;
  token: string;
}

export interface PushSender {
  /** The message's ack waits for this, so it must not wait for anything outside the installation. */
  send(userId: string, target: PushTarget, push: Push): Promise<void>;
}
