import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ServerBusy } from './fairness/shares';
import { log } from './log';
import { refusal, statusOf, type Refusal } from './refusals';
import { StoreUnavailable } from './store';

/** Sends a refusal. The log gets the route's pattern and the code: nothing that a client wrote. */
export function refuse(reply: FastifyReply, refused: Refusal, cause?: string): FastifyReply {
  const status = statusOf(refused);
  const entry = { route: reply.request.routeOptions.url, status, cause };
  log(reply, status >= 500 ? 'error' : 'warn', refused.code, entry);
  return reply.code(status).send(refused);
}

/** Gives whatever was thrown, by us or by Fastify, the shape of a refusal. */
export function answerFailure(error: FastifyError, _: FastifyRequest, reply: FastifyReply): void {
  const { statusCode = 500, message, stack } = error;
  // Fastify would hang up on an unread body, and a client still sending it would get no reply.
  reply.removeHeader('Connection');
  if (error instanceof StoreUnavailable) refuse(reply, refusal('unavailable'), message);
  else if (error instanceof ServerBusy) refuse(reply.header('Retry-After', 1), refusal('busy'));
  else if (statusCode === 413) refuse(reply, refusal('push_too_large'));
  else if (statusCode === 429) refuse(reply, refusal('rate_limited'));
  else if (statusCode < 500) refuse(reply, refusal('bad_request', { detail: message }));
  else refuse(reply, refusal('server_error'), stack);
}
