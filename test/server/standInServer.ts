import { createApp } from '../../server/app';
import { refuse } from '../../server/failures';
import { refusal } from '../../server/refusals';
import { createStandIn, type StandIn } from './standIn';

/**
 * `timeout` neither acts nor answers, and `lostReply` acts but never answers. A status refuses
 * every request with it.
 */
export type Fault = 'timeout' | 'lostReply' | keyof typeof CODES;

const CODES = {
  401: 'bad_key',
  429: 'rate_limited',
  500: 'server_error',
  503: 'unavailable',
} as const;

export interface StandInServer {
  readonly url: string;
  readonly standIn: StandIn;
  /** Each request so far, preflights aside, such as `POST /sync/push`. */
  readonly requests: readonly string[];
  /** Holds until it is set again; `null` mends the server. */
  setFault(fault: Fault | null): void;
  stop(): Promise<void>;
}

/** Serves a stand-in through the real routes, on loopback, to pages of any origin. */
export async function startStandInServer(standIn = createStandIn()): Promise<StandInServer> {
  const app = createApp(standIn.store, {
    corsOrigins: [/./],
    trustedProxies: [],
    requestsPerMinute: 0,
  });
  app.log.level = 'silent';

  const requests: string[] = [];
  let fault: Fault | null = null;
  app.addHook('preParsing', (request, reply, _payload, done) => {
    requests.push(`${request.method} ${request.url.split('?')[0]}`);
    if (typeof fault === 'number') refuse(reply, refusal(CODES[fault]));
    else if (fault !== 'timeout') done();
  });
  app.addHook('onSend', (request, _reply, _payload, done) => {
    if (fault !== 'lostReply' || request.method === 'OPTIONS') done();
  });
  app.addHook('preClose', async () => app.server.closeAllConnections());

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    standIn,
    requests,
    setFault(next) {
      fault = next;
    },
    stop: () => app.close(),
  };
}
