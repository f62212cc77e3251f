import fc from 'fast-check';
import { accepted, refused } from '@/core/outcome';
import { checkAddress } from '../serverAddress';

const check = (typed: string, allowsLoopbackHttp = true) =>
  checkAddress(typed, { allowsLoopbackHttp });

test.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Sync.Example.com/ \n', 'https://sync.example.com'],
  ['\u200Esync.example.com:8443', 'https://sync.example.com:8443'],
  ['https://example.com:443/Sweephand//?from=mail#top', 'https://example.com/Sweephand'],
  ['https:/example.com', 'https://example.com'],
  ['ｈｔｔｐｓ：／／example．com', 'https://example.com'],
  ['192.168.1.20:8787', 'https://192.168.1.20:8787'],
  ['localhost:8787', 'http://localhost:8787'],
  ['https://localhost', 'https://localhost'],
  ['http://127.0.0.1:8787/', 'http://127.0.0.1:8787'],
  ['[::1]:8787', 'http://[::1]:8787'],
])('“%s” is read as %s', (typed, address) => {
  expect(check(typed)).toEqual(accepted(address));
});

test.each([
  ['  ', 'empty'],
  ['my server', 'unreadable'],
  ['https://', 'unreadable'],
  ['https//example.com', 'unreadable'],
  ['htps://example.com', 'unreadable'],
  ['example.com:port', 'unreadable'],
  ['someone@example.com', 'unreadable'],
  ['postgres://localhost/sweephand', 'unreadable'],
  ['http://example.com', 'insecure'],
  ['http://192.168.1.20', 'insecure'],
  ['http://localhost.example.com', 'insecure'],
  ['http://127.0.0.1.example.com', 'insecure'],
])('“%s” is refused as %s', (typed, problem) => {
  expect(check(typed)).toEqual(refused(problem));
});

test('an address that was accepted reads the same again', () => {
  fc.assert(
    fc.property(fc.oneof(fc.webUrl(), fc.domain(), fc.string()), (typed) => {
      const address = check(typed);
      if (address.ok) expect(check(address.value)).toEqual(address);
    }),
  );
});

test('a build that cannot speak plain HTTP asks for HTTPS on loopback too', () => {
  expect(check('http://127.0.0.1:8787', false)).toEqual(refused('insecure'));
  expect(check('localhost:8787', false)).toEqual(accepted('https://localhost:8787'));
});
