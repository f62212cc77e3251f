import { accepted, refused, type Outcome } from '@/core/outcome';
import { hasKeyShape, KEY_ALPHABET, KEY_LENGTH } from './protocol';

const BASE = KEY_ALPHABET.length;

/** The largest prime that two characters hold. It catches any one slip, and any swap of two. */
const MODULUS = 1021;

/** One for each character but the two check characters at the end. */
export const KEY_RANDOM_BYTES = KEY_LENGTH - 2;

type KeyProblem = 'empty' | 'tooShort' | 'tooLong' | 'typo';

/**
 * Reads the digits as one base-32 number and divides it by `MODULUS`. As in an IBAN, the check
 * characters are chosen to make the remainder 1, so a key typed with an 8 for a B has another.
 */
const remainderOf = (digits: readonly number[]): number =>
  digits.reduce((remainder, digit) => (remainder * BASE + digit) % MODULUS, 0);

export function keyFrom(randomBytes: Uint8Array): string {
  const digits = Array.from(randomBytes, (byte) => byte % BASE);
  const check = (MODULUS + 1 - remainderOf([...digits, 0, 0])) % MODULUS;
  return [...digits, Math.floor(check / BASE), check % BASE]
    .map((digit) => KEY_ALPHABET[digit])
    .join('');
}

/** The characters that were meant, without the spaces, dashes and quotes around them. */
export const tidyKey = (typed: string): string =>
  typed
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export function checkKey(typed: string): Outcome<string, KeyProblem> {
  const key = tidyKey(typed);
  if (!key) return refused('empty');
  if (key.length !== KEY_LENGTH) return refused(key.length < KEY_LENGTH ? 'tooShort' : 'tooLong');
  const digits = [...key].map((character) => KEY_ALPHABET.indexOf(character));
  return hasKeyShape(key) && remainderOf(digits) === 1 ? accepted(key) : refused('typo');
}

/** In fours, for reading aloud and copying by eye. */
export const keyGroups = (key: string): string[] => key.match(/.{1,4}/g) ?? [];

export const writtenKey = (key: string): string => keyGroups(key).join('-');
