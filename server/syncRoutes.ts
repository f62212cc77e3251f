import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refuse } from './failures';
import { isRefusal, refusal } from './refusals';
import type { Store } from './store';
import { isKey, readPull, readPush, writePage } from './wire';

const keyOf = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

export async function syncRoutes(app: FastifyInstance, { store }: { store: Store }): Promise<void> {
  // This runs after the rate limit, so bad keys count towards it, and before any body is read.
  app.addHook('preParsing', (request, reply, _payload, done) => {
    if (isKey(keyOf(request))) done();
    else refuse(reply.header('WWW-Authenticate', 'Bearer'), refusal('bad_key'));
  });

  app.post('/sync/push', { compress: false }, async (request, reply) => {
    const push = readPush(request.body);
    const result = isRefusal(push) ? push : await store.push(keyOf(request), push);
    return isRefusal(result) ? refuse(reply, result) : result;
  });

  app.get('/sync/pull', async (request, reply) => {
    const pull = readPull(request.query);
    const result = isRefusal(pull) ? pull : await store.pull(keyOf(request), pull);
    if (isRefusal(result)) return refuse(reply, result);
    reply.type('application/json; charset=utf-8');
    return 'reset' in result ? result : writePage(result);
  });

  app.delete('/sync', async (request, reply) => {
    await store.erase(keyOf(request));
    return reply.code(204).send();
  });
}
