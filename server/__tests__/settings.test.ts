import { readSettings } from '../settings';

const DATABASE_URL = 'postgresql://app@localhost/sweephand';

it('defaults to loopback, a household’s limits, and no trusted origin or proxy', () => {
  expect(readSettings({ DATABASE_URL, HOST: '', PORT: '', RATE_LIMIT_PER_MINUTE: ' ' })).toEqual({
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 8787,
    maxKeys: 25,
    maxKeyMb: 300,
    requestsPerMinute: 600,
    corsOrigins: [],
    trustedProxies: [],
  });
});

it.each([
  ['DATABASE_URL', 'mysql://app:hunter2@localhost/sweephand'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['MAX_KEYS', 'many'],
  ['MAX_KEY_MB', '300MB'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
  ['RATE_LIMIT_PER_MINUTE', '1.5'],
  ['CORS_ORIGINS', 'localhost:8081'],
  ['CORS_ORIGINS', 'nowhere'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when it is %s, without repeating the value', (name, value) => {
  const read = () => readSettings({ DATABASE_URL, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^;]+$`));
  expect(read).not.toThrow(value);
});
