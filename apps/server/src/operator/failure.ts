import { ApiError } from '../platform/apiError';
import { FileStoreUnavailableError } from '../platform/files/fileStore';
import { toApiError } from '../platform/http/errors';
import { describeError } from '../platform/log';
import { SetupError } from '../platform/setupError';

/** What to tell the operator: a plain sentence where the cause is known, and otherwise all that is safe to show. */
export function explainFailure(error: unknown): string {
  if (error instanceof SetupError || error instanceof ApiError || error instanceof FileStoreUnavailableError) {
    return error.message;
  }
  if (error instanceof Error && 'syscall' in error) return error.message;
  const { status } = toApiError(error);
  if (status === 507) return 'The database’s disk is full.';
  if (status === 503) return 'The database cannot be reached, or is not taking writes.';
  return JSON.stringify(describeError(error), null, 2);
}
