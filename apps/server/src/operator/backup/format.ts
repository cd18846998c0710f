import * as z from 'zod';

/**
 * A backup is a gzipped tar file: the heading, `files/<name>`, the contents, then `rows/<table>/<n>.json`.
 * Later releases must go on reading every format that has shipped.
 */
export const FORMAT = 1;
export const HEADING = 'backup.json';
export const CONTENTS = 'contents.json';

export const heading = z.object({ product: z.literal('horse-marketplace'), format: z.number() });

export const contents = z.object({
  schema: z.number(),
  takenAt: z.string(),
  /** Files that were copied, but whose owners had been deleted by the time that the rows were read. */
  unowned: z.array(z.string()),
});
