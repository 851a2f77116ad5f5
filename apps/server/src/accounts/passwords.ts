import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they compose accented letters. */
const normalizePassword = (password: string) => password.normalize('NFKC');

/** The library defaults to argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash` as with one, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
