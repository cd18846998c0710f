import type { ApiError } from '../api/ApiError';

/** Something that the person did, which the server has yet to confirm. */
export interface Intent<Payload = unknown> {
  id: string;
  kind: string;
  lane: string;
  subject?: string;
  payload: Payload;
  queuedAt: number;
  /** Rises with each intent, even when the clock stands still or goes back. */
  order: number;
  /** Null while pending. */
  failure: { message: string; refused: boolean } | null;
}

export interface IntentKind<Payload> {
  /** Stored with each intent, so it must never change. */
  name: string;
  /** Intents in a lane go one at a time, in order. Lanes never wait for each other, and kinds may share one. */
  lane(payload: Payload): string;
  /** A new intent replaces any of its kind with the same subject, and joins the back of the lane. */
  subject?(payload: Payload): string;
  /** Carries something over from the intent that is replaced. */
  merge?(earlier: Payload, later: Payload): Payload;
}

export interface IntentHandler<Payload> {
  /**
   * Must be safe to repeat, and must settle. Put the result in the query cache before resolving, so that
   * nothing flickers when the intent leaves. A final ApiError (most 4xx) is a refusal; any other error is tried again.
   */
  send(payload: Payload): Promise<unknown>;
  onRefused?(payload: Payload, error: ApiError): void;
  /**
   * With this, a refusal or so many unanswered tries while online leaves the intent as failed, for the person
   * to retry or discard. Without it, tries never end and a refused intent is removed.
   */
  maxTries?: number;
}

export const intentsOf = <Payload>(intents: Intent[], kind: IntentKind<Payload>) =>
  intents.filter((intent) => intent.kind === kind.name) as Intent<Payload>[];
