import type { Session } from '../session/createSession';
import { ApiError, hasStatus } from './ApiError';
import type { Method, RequestOptions, Transport } from './transport';

export type Api = ReturnType<typeof createApi>;

/** Requests on behalf of whoever is signed in, or of a guest. */
export function createApi(transport: Transport, session: Session) {
  /**
   * Runs `attempt` with the access token, and once more with a renewed one if it throws a 401.
   * Its outcome is dropped if that account has gone by the time that it arrives.
   */
  async function withToken<Reply>(attempt: (token: string | undefined) => Promise<Reply>): Promise<Reply> {
    if (session.store.getState().status === 'restoring') await session.restored;
    const accountId = session.accountId();
    const token = session.accessToken();
    if (!token) return attempt(undefined);

    const dropIfAccountChanged = () => {
      if (session.accountId() !== accountId) throw ApiError.unanswered('dropped');
    };
    const attemptWith = (accessToken: string) => attempt(accessToken).finally(dropIfAccountChanged);
    try {
      return await attemptWith(token);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      return attemptWith(await session.renew(token).finally(dropIfAccountChanged));
    }
  }

  const read =
    (method: Method) =>
    <Reply = void>(path: string, options?: RequestOptions) =>
      withToken((token) => transport<Reply>(method, path, options, token));
  const write =
    (method: Method) =>
    <Reply = void>(path: string, body?: unknown, options?: RequestOptions) =>
      read(method)<Reply>(path, { ...options, body });

  return {
    get: read('GET'),
    delete: read('DELETE'),
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
    withToken,
  };
}
