import { scrypt, timingSafeEqual } from 'node:crypto';

import { randomToken } from './secrets';

// A hash is "scrypt$cost$salt$key", so that the cost can rise without locking anyone out.
const COST = 2 ** 15;
const KEY_BYTES = 32;

function deriveKey(password: string, salt: string, cost: number): Promise<Buffer> {
  const options = { N: cost, r: 8, p: 3, maxmem: 2048 * cost };
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose accents.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(password: string, cost: number = COST): Promise<string> {
  const salt = randomToken(16);
  const key = await deriveKey(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('base64url')].join('$');
}

/** With no hash it takes as long to say no, so that the time does not tell which emails have an account. */
export async function passwordMatches(password: string, hash: string | undefined): Promise<boolean> {
  const [, cost = COST, salt = '', key] = hash?.split('$') ?? [];
  const derived = await deriveKey(password, salt, Number(cost));
  return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
