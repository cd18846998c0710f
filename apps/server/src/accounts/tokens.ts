import { jwtVerify, SignJWT } from 'jose';
import { createHash, createHmac, randomBytes } from 'node:crypto';
import { fromNow, MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';

const ACCESS_LIFE_MS = 15 * MINUTE;

export interface Caller {
  userId: string;
  sessionId: string;
}

export const signAccessToken = ({ secret, clock }: Context, { userId, sessionId }: Caller) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(fromNow(clock, ACCESS_LIFE_MS))
    .sign(secret);

/** Null unless we signed the token and it is in date. */
export const readAccessToken = ({ secret, clock }: Context, token: string): Promise<Caller | null> =>
  jwtVerify<{ sub: string; sid: string }>(token, secret, { algorithms: ['HS256'], currentDate: clock.now() }).then(
    ({ payload }) => ({ userId: payload.sub, sessionId: payload.sid }),
    () => null,
  );

const REFRESH_TOKEN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w-]{43}$/;

export const firstRefreshToken = (sessionId: string) => `${sessionId}.${randomBytes(32).toString('base64url')}`;

export const sessionIdOf = (refreshToken: string) => REFRESH_TOKEN.exec(refreshToken)?.[1];

/**
 * Derived from the token that it replaces, so a repeated refresh gets the same answer although only
 * hashes are stored. Whichever of two replies a client keeps, it holds the current token.
 */
export const nextRefreshToken = ({ secret }: Context, refreshToken: string) =>
  `${sessionIdOf(refreshToken)}.${createHmac('sha256', secret).update(`refresh ${refreshToken}`).digest('base64url')}`;

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');
