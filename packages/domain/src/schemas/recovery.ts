import * as z from 'zod';
import { currentPassword, email, newPassword } from './accounts';

export const RESET_LINK_MINUTES = 30;

export const passwordChange = z.object({ currentPassword, newPassword });
export const resetRequest = z.object({ email });
export const passwordReset = z.object({ token: z.string('The link has no token').trim(), newPassword });

export const recoveryMethod = z.object({
  byEmail: z.boolean().describe('False where no mail server is set, and the operator issues each link'),
  contactEmail: z.string().optional().describe('Where to ask the operator for one'),
});

export type PasswordChange = z.infer<typeof passwordChange>;
export type PasswordReset = z.infer<typeof passwordReset>;
export type RecoveryMethod = z.infer<typeof recoveryMethod>;
