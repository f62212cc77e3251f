import fc from 'fast-check';
import { accepted, refused } from '@/core/outcome';
import { checkKey, KEY_RANDOM_BYTES, keyFrom, keyGroups } from '../syncKey';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const anyKey = fc
  .uint8Array({ minLength: KEY_RANDOM_BYTES, maxLength: KEY_RANDOM_BYTES })
  .map(keyFrom);

/** Keys are written down, so the check may never change. */
const KEY = '0123456789ABCDEFGHJKMNPQRS7K';

test('a key is 26 random characters and 2 that check them', () => {
  expect(keyFrom(Uint8Array.from({ length: 26 }, (_, index) => index + 32))).toBe(KEY);
  fc.assert(
    fc.property(anyKey, (key) => {
      expect(key).toMatch(/^[0-9A-HJKMNP-TV-Z]{28}$/);
      expect(checkKey(key)).toEqual(accepted(key));
    }),
  );
});

test.each([
  ['in lower case', KEY.toLowerCase()],
  ['with hyphens', keyGroups(KEY).join('-')],
  ['with the dashes that a keyboard puts in', keyGroups(KEY).join(' – ')],
  ['over several lines', ` ${keyGroups(KEY).join('\u00A0\r\n')}\t`],
  ['copied from a message', `\u200E“${KEY}”.`],
  ['with O for 0 and I for 1', KEY.replace('0', 'O').replace('1', 'I')],
  ['with o for 0 and l for 1', KEY.replace('0', 'o').replace('1', 'l')],
  ['with a Turkish capital I', KEY.replace('1', 'İ')],
  ['in full-width characters', KEY.replace('23', '２３').replace('AB', 'ＡＢ')],
])('a key is read %s', (_, typed) => {
  expect(checkKey(typed)).toEqual(accepted(KEY));
});

test.each([
  [' - ', 'empty'],
  [KEY.slice(1), 'tooShort'],
  [`${KEY}7`, 'tooLong'],
  [KEY.replace('A', 'U'), 'typo'],
  ['0'.repeat(28), 'typo'],
])('“%s” is refused as %s', (typed, problem) => {
  expect(checkKey(typed)).toEqual(refused(problem));
});

test('every wrong character and every swap of two is caught', () => {
  const slipsOf = (key: string) =>
    [...key].flatMap((own, at, all) => [
      ...[...ALPHABET].map((wrong) => all.with(at, wrong).join('')),
      ...all.map((other, from) => all.with(at, other).with(from, own).join('')),
    ]);
  fc.assert(
    fc.property(anyKey, (key) => slipsOf(key).every((slip) => slip === key || !checkKey(slip).ok)),
    { numRuns: 10 },
  );
});
