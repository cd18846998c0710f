import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether they send an accented letter as one code point or two. */
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id, at the library's default cost of 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalised(password));

/** With no stored hash it does the same work, so that the time taken does not show who has an account. */
export async function checkPassword(storedHash: string | null | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, normalised(password));
  await hashPassword(password);
  return false;
}
