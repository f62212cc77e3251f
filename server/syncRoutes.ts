import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { fingerprintOf, hasKeyShape, MAX_PUSH_BYTES } from '../src/domain/sync/protocol';
import { refuse } from './failures';
import { createCallers, type Caller } from './fairness/callers';
import { createShares, type Share } from './fairness/shares';
import { log } from './log';
import { isRefusal, refusal, type Refusal } from './refusals';
import { hashKey } from './sealing';
import type { Pull, PushResult, RESET, Store } from './store';
import { readPull, readPushBody, writePage } from './wire';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
    share: Share;
  }
}

const keyOf = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** In a scope of its own, so that no other route reads a body. */
async function pushRoute(app: FastifyInstance, { store }: { store: Store }): Promise<void> {
  // A body waits for its turn as bytes, which take no more memory than was reserved.
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.addHook('preParsing', async ({ headers, share }) => {
    const bytes = Number(headers['content-length'] ?? MAX_PUSH_BYTES);
    // Fastify refuses a longer body without reading it.
    if (bytes <= MAX_PUSH_BYTES) await share.reserve(bytes);
  });

  // Not async, which would keep the body and its rows for as long as the query takes.
  function storeBody(request: FastifyRequest): Promise<PushResult> | PushResult {
    const push = readPushBody(request.body as Buffer | undefined);
    request.body = undefined;
    return isRefusal(push) ? push : store.push(request.caller.key, push);
  }

  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES, compress: false }, async (request, reply) => {
    const result = await request.share.inTurn(() => storeBody(request));
    return isRefusal(result) ? refuse(reply, result) : result;
  });
}

export async function syncRoutes(app: FastifyInstance, { store }: { store: Store }): Promise<void> {
  const callers = createCallers(store);
  const shareFor = createShares();

  app.decorateRequest('caller');
  app.decorateRequest('share');
  // This runs before the rate limit, which counts a known key apart from its address.
  app.addHook('onRequest', async (request, reply) => {
    const key = keyOf(request);
    request.caller = hasKeyShape(key) ? await callers.identify(key) : { key, isKnown: false };
    request.share = shareFor(request.caller, reply.raw);
  });

  // This runs after the rate limit, so bad keys count towards it, and before any body is read.
  app.addHook('preParsing', ({ caller }, reply, _payload, done) => {
    if (hasKeyShape(caller.key)) done();
    else refuse(reply.header('WWW-Authenticate', 'Bearer'), refusal('bad_key'));
  });

  app.register(pushRoute, { store });

  async function readPage(
    reply: FastifyReply,
    pull: Pull,
  ): Promise<Buffer | typeof RESET | Refusal> {
    const { key } = reply.request.caller;
    const result = await store.pull(key, pull);
    if (!('rows' in result)) return result;
    if (result.damagedCount > 0) {
      const fingerprint = fingerprintOf(hashKey(key).toString('hex'));
      log(reply, 'error', 'rows_damaged', { fingerprint, count: result.damagedCount });
    }
    return writePage(result);
  }

  app.get('/sync/pull', async ({ query, share }, reply) => {
    const pull = readPull(query);
    const result = isRefusal(pull) ? pull : await share.inTurn(() => readPage(reply, pull));
    if (isRefusal(result)) return refuse(reply, result);
    if (Buffer.isBuffer(result)) await share.reserve(result.length);
    reply.type('application/json; charset=utf-8');
    return result;
  });

  app.delete('/sync', async ({ caller, share }, reply) => {
    await share.inTurn(() => store.erase(caller.key));
    callers.forget(caller.key);
    return reply.code(204).send();
  });
}
