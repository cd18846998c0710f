import type { Problem } from '@horse-marketplace/domain/schemas/common';

const UNANSWERED = {
  unreachable: "Can't connect. Check your connection and try again.",
  timeout: 'The server is taking too long. Try again.',
  /** The caller gave up, or the account that asked is no longer the one signed in. */
  dropped: 'That was interrupted. Try again.',
};
const UNEXPLAINED = 'Something went wrong. Try again.';

/** A failed request. Its message is always fit to show. */
export class ApiError extends Error {
  private constructor(
    readonly kind: 'refused' | keyof typeof UNANSWERED,
    message: string,
    readonly status = 0,
    readonly code: string = kind,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  /** The server answered with an error. A proxy's error page has no `problem`. */
  static refused(status: number, problem?: Partial<Problem> | null) {
    return new ApiError('refused', problem?.message ?? UNEXPLAINED, status, problem?.code, problem?.fields);
  }

  static unanswered(kind: keyof typeof UNANSWERED) {
    return new ApiError(kind, UNANSWERED[kind]);
  }
}

export const hasStatus = (error: unknown, status: number) => error instanceof ApiError && error.status === status;

/** The server said no, and would say the same if asked again. */
export const isFinalRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);

export const messageOf = (error: unknown) => (error instanceof ApiError ? error.message : UNEXPLAINED);
