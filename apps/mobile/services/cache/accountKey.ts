import type { QueryKey } from '@tanstack/react-query';

/** The key of a query whose answer depends on who asks. It leaves memory and disk with its account. */
export const accountKey = <Parts extends unknown[]>(accountId: string | null, ...parts: Parts) =>
  ['account', accountId, ...parts] as const;

export const ownerOf = ([scope, accountId]: QueryKey) =>
  scope === 'account' && typeof accountId === 'string' ? accountId : null;
