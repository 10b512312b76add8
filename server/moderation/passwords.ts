import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const PASSWORD_BYTES = 15;
const SALT_BYTES = 16;
const KEY_BYTES = 32;

const derive = promisify<string, string, number, Buffer>(scrypt);

/** 120 random bits. Nobody chooses a password, so none can be guessed. */
export function newPassword(): string {
  return randomBytes(PASSWORD_BYTES).toString('base64url');
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString('base64url');
  return `${salt}:${(await derive(password, salt, KEY_BYTES)).toString('base64url')}`;
}

/** It takes as long without a hash, so that a reply's timing shows no account's name. */
export async function matchesHash(password: string, hash: string = ':'): Promise<boolean> {
  const [salt = '', key = ''] = hash.split(':');
  const derived = await derive(password, salt, KEY_BYTES);
  return key !== '' && timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
