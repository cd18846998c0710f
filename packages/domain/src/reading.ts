/** What a reader makes of typed text: a value, or a message that is fit to show beside the field. */
export type Reading<T> = { ok: true; value: T } | { ok: false; message: string };

export const accepted = <T>(value: T): Reading<T> => ({ ok: true, value });
export const refused = (message: string): Reading<never> => ({ ok: false, message });
