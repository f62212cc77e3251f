import { createApp } from '../../server/app';
import { readSettings } from '../../server/settings';
import { anyKey } from './calls';
import { createStandIn } from './standIn';

const PAGE = 'https://app.example.com';

function appWith(env: Record<string, string>) {
  const settings = readSettings({ DATABASE_URL: 'postgres://', ...env });
  const app = createApp(createStandIn().store, settings);
  app.log.level = 'silent';
  const pull = (headers: Record<string, string> = {}) =>
    app.inject({ url: '/sync/pull', headers: { authorization: `Bearer ${anyKey()}`, ...headers } });
  return { app, pull };
}

describe('the rate limit', () => {
  it('counts bad keys too, says when to come back, and spares /health', async () => {
    const { app, pull } = appWith({ RATE_LIMIT_PER_MINUTE: '2', CORS_ORIGINS: PAGE });
    expect((await pull()).statusCode).toBe(200);
    expect((await pull({ authorization: 'Bearer bad' })).statusCode).toBe(401);

    const limited = await pull({ origin: PAGE });
    expect([limited.statusCode, limited.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(limited.headers['retry-after'])).toBeGreaterThan(0);
    expect(limited.headers['access-control-allow-origin']).toBe(PAGE);
    expect((await app.inject('/health')).statusCode).toBe(200);
  });

  it('counts a key in use by itself, apart from strangers at its address', async () => {
    const { app, pull } = appWith({ RATE_LIMIT_PER_MINUTE: '2' });
    const headers = { authorization: `Bearer ${anyKey()}` };
    await app.inject({ method: 'POST', url: '/sync/push', headers, body: { rows: [] } });
    const statuses = [];
    for (const sent of [{}, {}, headers, headers, headers])
      statuses.push((await pull(sent)).statusCode);
    expect(statuses).toEqual([200, 429, 200, 200, 429]);
  });

  it.each([
    ['ignores X-Forwarded-For by default', '', [200, 429, 429]],
    ['believes only what a trusted proxy added to it', '127.0.0.0/8', [200, 200, 429]],
  ])('%s', async (_name, TRUSTED_PROXIES, expected) => {
    const { pull } = appWith({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES });
    const statuses = [];
    for (const chain of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
      statuses.push((await pull({ 'x-forwarded-for': chain })).statusCode);
    }
    expect(statuses).toEqual(expected);
  });
});

describe('pages of other origins', () => {
  it.each(['', 'https://other.example.com'])('are shut out by the list %j', async (list) => {
    const reply = await appWith({ CORS_ORIGINS: list }).pull({ origin: PAGE });
    expect(reply.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('may use every route once listed', async () => {
    const { app } = appWith({ CORS_ORIGINS: `http://localhost:8081, ${PAGE}/` });
    const preflight = await app.inject({
      method: 'OPTIONS',
      url: '/sync',
      headers: {
        origin: PAGE,
        'access-control-request-method': 'DELETE',
        'access-control-request-headers': 'authorization',
      },
    });
    expect(preflight.statusCode).toBe(204);
    expect(preflight.headers).toMatchObject({
      'access-control-allow-origin': PAGE,
      'access-control-allow-methods': 'GET, POST, DELETE',
      'access-control-allow-headers': 'authorization',
    });
  });
});
