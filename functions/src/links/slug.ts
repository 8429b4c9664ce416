import { randomInt } from 'node:crypto';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SLUG_LENGTH = 10;

/** Returns one of 62^10 slugs. `randomInt` draws from random bytes without modulo bias. */
export function createSlug(): string {
  const drawCharacter = () => SLUG_ALPHABET.charAt(randomInt(SLUG_ALPHABET.length));
  return Array.from({ length: SLUG_LENGTH }, drawCharacter).join('');
}
