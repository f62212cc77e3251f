import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createStandIn, type Answer } from '../server/standIn';

/** One request of the real client, whose fate a test decides. */
export interface Call {
  readonly host: string;
  readonly name: 'push' | 'pull' | 'erase';
  readonly key: string;
  readonly sent: { rows?: { id: string }[]; since?: string | null; mark?: string | null };
  /** Has the server act on it, once, whether or not the client still waits. */
  serve(): Answer;
  /** With the server's answer, unless given another. */
  reply(answer?: Answer): void;
  fail(): void;
}

export type Route = (call: Call) => void;

export const ONLINE: Route = (call) => call.reply();
export const OFFLINE: Route = (call) => call.fail();
export const SILENT: Route = () => {};

const NAMES: Record<string, Call['name']> = {
  'post /sync/push': 'push',
  'get /sync/pull': 'pull',
  'delete /sync': 'erase',
};

/** Takes the place of axios's sockets, and leads every address to one stand-in server. */
export class Network {
  readonly calls: Call[] = [];
  route = ONLINE;

  constructor(readonly server = createStandIn()) {
    axios.defaults.adapter = (config) => this.carry(config);
  }

  private carry(config: InternalAxiosRequestConfig) {
    return new Promise<AxiosResponse>((resolve, reject) => {
      const name = NAMES[`${config.method} ${config.url}`];
      if (!name) throw new Error(`No such route: ${config.url}`);
      const key = String(config.headers.Authorization).replace('Bearer ', '');
      const sent = config.data ? JSON.parse(config.data) : (config.params ?? {});
      let served: Answer | undefined;
      const call: Call = {
        host: new URL(config.baseURL ?? '').hostname,
        name,
        key,
        sent,
        serve: () => (served ??= this.server[name](key, sent)),
        reply: ({ status, body } = call.serve()) =>
          resolve({ status, statusText: '', data: body, headers: {}, config }),
        fail: () => reject(new Error('Network Error')),
      };
      config.signal?.addEventListener?.('abort', call.fail);
      this.calls.push(call);
      this.route(call);
    });
  }
}
