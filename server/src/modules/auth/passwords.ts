import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Temporary passwords are read aloud and typed on phones, so the alphabet has no capitals and no look-alikes.
const TEMPORARY_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export interface TemporaryPassword {
  password: string;
  passwordHash: string;
}

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

/** Takes the same time when there is no hash, so that timing does not reveal which logins exist. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}

export async function generateTemporaryPassword(): Promise<TemporaryPassword> {
  const generateGroup = (): string =>
    Array.from({ length: 4 }, () => TEMPORARY_ALPHABET[randomInt(TEMPORARY_ALPHABET.length)]).join('');
  const password = [generateGroup(), generateGroup(), generateGroup()].join('-');
  return { password, passwordHash: await hashPassword(password) };
}
