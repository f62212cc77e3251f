import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from 'node:crypto';
import { LruMap } from 'toad-cache';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Deriving costs more than sealing a row, and a key's requests come close together. */
function rememberedBriefly(derive: (key: string) => Buffer): (key: string) => Buffer {
  const recent = new LruMap<Buffer>(1000, 10_000);
  return (key) => {
    let derived = recent.get(key);
    if (!derived) recent.set(key, (derived = derive(key)));
    return derived;
  };
}

/** All that the database knows of a key. A key has 130 random bits, so a fast hash is enough. */
export const hashKey = rememberedBriefly((key) => createHash('sha256').update(key).digest());

const hmac = (secret: string | Buffer, text: string): Buffer =>
  createHmac('sha256', secret).update(text).digest();

/** One block of HKDF (RFC 5869) with no salt. `hkdfSync` gives the same at over twice the cost. */
const deriveSecret = rememberedBriefly((key) => hmac(hmac('', key), 'sweephand row sealing\x01'));

/** Seals each text as nonce, ciphertext and tag. */
export function seal(key: string, texts: readonly string[]): Buffer[] {
  const secret = deriveSecret(key);
  const nonces = randomBytes(texts.length * NONCE_BYTES);
  return texts.map((text, index) => {
    const nonce = nonces.subarray(index * NONCE_BYTES, (index + 1) * NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, secret, nonce);
    return Buffer.concat([nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]);
  });
}

function open(secret: Buffer, box: Buffer): Buffer | null {
  try {
    const nonce = box.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(CIPHER, secret, nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(box.subarray(-TAG_BYTES));
    const text = decipher.update(box.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return text;
  } catch {
    return null;
  }
}

/** Leaves out any box that was altered, or sealed under another key. */
export function unseal(key: string, boxes: readonly Buffer[]): Buffer[] {
  const secret = deriveSecret(key);
  return boxes.map((box) => open(secret, box)).filter((text) => text !== null);
}
