import type { FastifyReply } from 'fastify';

const LINES_PER_MINUTE = 60;
let logged = { minute: 0, counts: new Map<string, number>() };

/** Only so many lines of one code a minute, or a flood would fill the disk through the log. */
export function log(
  reply: FastifyReply,
  level: 'warn' | 'error',
  code: string,
  entry: object,
): void {
  const minute = Math.floor(Date.now() / 60_000);
  if (minute !== logged.minute) logged = { minute, counts: new Map() };
  const count = (logged.counts.get(code) ?? 0) + 1;
  logged.counts.set(code, count);
  if (count <= LINES_PER_MINUTE) reply.log[level](entry, code);
}
