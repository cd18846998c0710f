import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { id, instant, text } from './common';

export const reportReason = text('Reason', TEXT_LIMITS.reportReason);

export const newReport = z
  .object({ listingId: id.nullish(), messageId: id.nullish(), reason: reportReason })
  .refine(({ listingId, messageId }) => !listingId !== !messageId, {
    path: ['listingId'],
    message: 'Report either one listing or one message',
  });

export const report = z.object({
  id,
  reporterId: id,
  listingId: id.nullable(),
  messageId: id.nullable(),
  reason: z.string(),
  createdAt: instant,
});

export type NewReport = z.infer<typeof newReport>;
export type Report = z.infer<typeof report>;
