import type { Push } from '@horse-marketplace/domain/schemas/chat';
import type { Api } from '../api/createApi';

export type Tap = Pick<Push, 'conversationId' | 'messageId'>;

export interface PushGateway {
  /** Has this sign-in's pushes sent to `token`. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Also calls back for a tap made before anyone listened, such as one that started the app. */
  onTap(handler: (tap: Tap) => void): () => void;

  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if it still can be shown, and resolves to the answer. */
  askPermission(): Promise<boolean>;
  /** Null where no push service can reach this device. */
  deviceToken(): Promise<string | null>;
  show(push: Push): Promise<void>;
  /** Takes away the notifications that are showing. */
  clear(): Promise<void>;
}

export const serverRegistration = (api: Api): Pick<PushGateway, 'register' | 'unregister'> => ({
  register: (pushToken) => api.patch('/me', { pushToken }),
  unregister: () => api.patch('/me', { pushToken: null }),
});
