import fc from 'fast-check';
import { seal, unseal } from '../sealing';

const KEY = '0123456789ABCDEFGHJKMNPQRSTV';

it('gives back what was sealed', () => {
  const roundTrips = fc.property(fc.array(fc.string({ unit: 'binary' })), (texts) => {
    expect(unseal(KEY, seal(KEY, texts)).map(String)).toEqual(texts);
  });
  fc.assert(roundTrips, { seed: 6 });
});

it('uses a fresh nonce for every row', () => {
  const boxes = [...seal(KEY, ['same', 'same']), ...seal(KEY, ['same'])];
  expect(new Set(boxes.map((box) => box.toString('hex', 0, 12))).size).toBe(3);
});

it('opens under no other key, and with no byte changed', () => {
  const [box] = seal(KEY, ['a note']);
  expect(unseal(KEY.replace('0', '1'), [box])).toEqual([]);
  for (const at of box.keys()) {
    const altered = box.map((byte, index) => (index === at ? byte ^ 1 : byte));
    expect(unseal(KEY, [altered, box.subarray(0, at), box]).map(String)).toEqual(['a note']);
  }
});

it('still opens a row that a database already holds', () => {
  const stored = Buffer.from('cO/BPwSHuQKv4OQYl1LBtVEwvE5Nympoi5WC8GeJWcRSBQ==', 'base64');
  expect(unseal(KEY, [stored]).map(String)).toEqual(['a note']);
});
