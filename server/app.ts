import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { answerFailure, refuse } from './failures';
import { limitConnections } from './fairness/connections';
import { MAX_CONNECTIONS } from './limits';
import { refusal } from './refusals';
import type { Store } from './store';
import { syncRoutes } from './syncRoutes';

interface AppOptions {
  readonly corsOrigins: (string | RegExp)[];
  readonly trustedProxies: string[];
  /** For each known key, and for all other requests of an address; 0 for no limit. */
  readonly requestsPerMinute: number;
}

/** Longer than the app waits for a reply. */
const IDLE_MS = 12_000;

export function createApp(store: Store, options: AppOptions): FastifyInstance {
  const app = Fastify({
    // Fastify logs each request's address and URL at the level below this one.
    logger: { level: 'warn' },
    // No entry names a request, so requests need no logger of their own.
    childLoggerFactory: (logger) => logger,
    http: { headersTimeout: IDLE_MS, connectionsCheckingInterval: 1000 },
    requestTimeout: 2 * IDLE_MS,
    connectionTimeout: IDLE_MS,
    keepAliveTimeout: IDLE_MS,
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    frameworkErrors: answerFailure,
    return503OnClosing: false,
  });
  limitConnections(app.server, MAX_CONNECTIONS);
  app.removeAllContentTypeParsers();
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((_request, reply) => refuse(reply, refusal('not_found')));

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('Cache-Control', 'no-store');
    // A connection kept alive after its last reply would hold up the shutdown.
    if (!app.server.listening) reply.header('Connection', 'close');
    done();
  });

  if (options.corsOrigins.length > 0) {
    app.register(cors, {
      origin: options.corsOrigins,
      methods: ['GET', 'POST', 'DELETE'],
      exposedHeaders: ['Retry-After'],
      maxAge: 7200,
    });
  }
  if (options.requestsPerMinute > 0) {
    app.register(rateLimit, {
      max: options.requestsPerMinute,
      timeWindow: 60_000,
      // A stranger may share a household's address: a carrier's, or a proxy's.
      keyGenerator: ({ caller, ip }) =>
        caller.isKnown ? caller.key : `at ${normalizeIP(ip ?? '')}`,
    });
  }
  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlib.Z_BEST_SPEED },
    globalDecompression: false,
  });

  app.register(syncRoutes, { store });

  // Checks that overlap share one query, since nothing limits their number.
  let ping: Promise<void> | undefined;
  app.get('/health', { config: { rateLimit: false } }, async () => {
    await (ping ??= Promise.resolve(store.ping()).finally(() => (ping = undefined)));
    return { ok: true };
  });
  return app;
}
