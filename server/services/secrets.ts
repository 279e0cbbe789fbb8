import { createHash, randomBytes } from 'node:crypto';

/** Unguessable, and safe in an address. */
export function randomToken(bytes: number = 32): string {
  return randomBytes(bytes).toString('base64url');
}

export function digestOf(text: string): string {
  // As UTF-8, all lone surrogates would come out alike.
  return createHash('sha256').update(text, 'utf16le').digest('base64url');
}
