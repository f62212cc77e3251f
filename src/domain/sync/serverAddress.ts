import { accepted, refused, type Outcome } from '@/core/outcome';

export type AddressProblem = 'empty' | 'unreadable' | 'insecure';

const isLoopback = ({ hostname }: URL): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

function urlOf(text: string, mayBePlain: (url: URL) => boolean): URL | null {
  try {
    if (/^https?:|^[a-z][\w+.-]*:\//i.test(text)) return new URL(text);
    const secure = new URL(`https://${text}`);
    return mayBePlain(secure) ? new URL(`http://${text}`) : secure;
  } catch {
    return null;
  }
}

const isServer = (url: URL): boolean =>
  /^https?:$/.test(url.protocol) &&
  !url.username &&
  !url.password &&
  // What "https//example.com" parses as.
  !/^https?$/.test(url.hostname);

/** The key travels in every request, so only an address on this very device may go without HTTPS. */
export function checkAddress(
  typed: string,
  { allowsLoopbackHttp }: { readonly allowsLoopbackHttp: boolean },
): Outcome<string, AddressProblem> {
  const mayBePlain = (url: URL): boolean => allowsLoopbackHttp && isLoopback(url);
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!text) return refused('empty');
  const url = /\s/.test(text) ? null : urlOf(text, mayBePlain);
  if (!url || !isServer(url)) return refused('unreadable');
  if (url.protocol === 'http:' && !mayBePlain(url)) return refused('insecure');
  return accepted(url.origin + url.pathname.replace(/\/+$/, ''));
}

/** How a checked address is named in a sentence. */
export const hostOf = (address: string): string => address.replace(/^\w+:\/\//, '');
