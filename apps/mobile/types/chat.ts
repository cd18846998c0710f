import type { Cover } from '@horse-marketplace/domain/schemas/media';

/** What a conversation is about: enough to show it and write to it before the server has given it an id. */
export interface Topic {
  listingId: string;
  buyerId: string;
  horse: { name: string; cover: Cover | null };
  personName?: string;
  conversationId?: string;
}

export interface Outgoing {
  topic: Topic;
  clientId: string;
  body: string;
}
