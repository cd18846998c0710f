export const THREAD_PAGE_SIZE = 50;

export const DELETED_PERSON = 'Deleted user';

/** Why a conversation is read-only. Being blocked reads as `unavailable`, the same as a suspension. */
export const CLOSED_REASONS = {
  blockedByYou: 'You have blocked this person',
  deleted: 'This person has deleted their account',
  unavailable: 'This person cannot be messaged',
} as const;
export type ClosedReason = keyof typeof CLOSED_REASONS;

/** After any close, a client connects again and fetches what follows the last `seq` that it holds. */
export const CLOSE_CODES = { catchUp: 1012, tryLater: 1013, badToken: 4401 } as const;

/** Marks a push token that the app made up, which only the running app can answer to. */
export const LOCAL_TOKEN_PREFIX = 'local:';
