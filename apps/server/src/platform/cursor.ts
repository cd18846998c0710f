import type * as z from 'zod';
import { invalid } from './apiError';

/** The sort values of a page's last row, as an opaque string. */
export const encodeCursor = (values: readonly (string | number | null)[]) =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor<Values>(shape: z.ZodType<Values>, cursor: string): Values {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'That cursor is not one that this list gave. Start again from the first page' });
  }
}
