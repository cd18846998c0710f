import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { readYoutubeUrl } from '../youtube';
import { county, id, instant, text } from './common';

const BAD_EMAIL = 'Enter an email address, such as jo@example.com';
export const email = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .regex(z.regexes.html5Email, BAD_EMAIL);

const { min, max } = TEXT_LIMITS.password;
/** Never trimmed: a space is as good a character as any other. */
export const newPassword = z
  .string('Enter a password')
  .refine((value) => Array.from(value).length >= min, `Password needs at least ${min} characters`)
  .refine((value) => Array.from(value).length <= max, `Password can have at most ${max} characters`);
export const currentPassword = z.string('Enter your password').min(1, 'Enter your password');

const displayName = text('Name', TEXT_LIMITS.displayName);

const youtubeUrl = z
  .string()
  .trim()
  .max(500, 'That link is too long')
  .transform((typed, context) => {
    if (typed === '') return null;
    const reading = readYoutubeUrl(typed);
    if (reading.ok) return reading.value;
    context.addIssue({ code: 'custom', message: reading.message });
    return z.NEVER;
  });

export const registration = z.object({ email, password: newPassword, displayName });
export const credentials = z.object({ email, password: currentPassword });
export const refreshBody = z.object({ refreshToken: z.string().min(1).max(500) });

export const accountChanges = z
  .object({
    displayName,
    about: text('About', TEXT_LIMITS.about),
    county: county.nullable(),
    youtubeUrl: youtubeUrl.nullable(),
    notificationsOn: z.boolean(),
    pushToken: text('Push token', { min: 1, max: 4096 }).nullable(),
  })
  .partial();

/** All that a chat partner learns of a person. */
export const person = z.object({ id, displayName: z.string(), avatarUrl: z.string().nullable() });

/** The seller as a listing shows them. */
export const sellerSummary = person.extend({ county: county.nullable() });

export const seller = sellerSummary.extend({
  about: z.string(),
  youtubeUrl: z.string().nullable(),
  createdAt: instant,
});

/** The signed-in person's own record. */
export const account = seller.extend({
  email: z.string(),
  notificationsOn: z.boolean(),
  pushToken: z.string().nullable(),
});

export const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string(), user: account });

export type Registration = z.input<typeof registration>;
export type Credentials = z.input<typeof credentials>;
export type Person = z.infer<typeof person>;
export type SellerSummary = z.infer<typeof sellerSummary>;
export type Seller = z.infer<typeof seller>;
export type Account = z.infer<typeof account>;
export type SignedIn = z.infer<typeof signedIn>;
