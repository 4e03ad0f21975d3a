import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Crockford's Base32, which omits the letters that look like digits. */
const RECOVERY_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash suffices for values that are random, unlike passwords. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns 80 random bits as XXXX-XXXX-XXXX-XXXX. */
export function generateRecoveryCode(): string {
  const generateCharacter = () => RECOVERY_CODE_ALPHABET[randomInt(RECOVERY_CODE_ALPHABET.length)];
  const generateGroup = () => Array.from({ length: 4 }, generateCharacter).join('');
  return Array.from({ length: 4 }, generateGroup).join('-');
}

/** Ignores case and separators, and reads O as 0 and I or L as 1, since the code is copied by hand. */
export function hashRecoveryCode(recoveryCode: string): string {
  return hashToken(
    recoveryCode
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}

/** Uses the library's default, Argon2id. NFKC is applied because keyboards encode "ê" as one code point or two. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
