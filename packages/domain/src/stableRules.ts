export const STABLE_FULL = 'Stable full – remove one first';

export const COMPARE_SIZE = { min: 2, max: 3 } as const;

/** When a horse counts as saved: now, but always after the newest, so that the order never ties. */
export const nextSavedAt = (now: number, newest: Date | string | null | undefined): Date =>
  new Date(newest ? Math.max(now, new Date(newest).getTime() + 1) : now);
