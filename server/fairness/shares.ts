import type { ServerResponse } from 'node:http';
import { MAX_BYTES_IN_FLIGHT } from '../limits';
import { createByteBudget } from './byteBudget';
import type { Caller } from './callers';
import { createQueues } from './queues';

/** The server has no room for this request just now. */
export class ServerBusy extends Error {}

/** One request's share of the memory and the database. Either call may throw `ServerBusy`. */
export interface Share {
  /** Sets memory aside until the reply has gone and the work has ended. */
  reserve(bytes: number): Promise<void>;
  /** Each known key does one thing at a time, as do all other keys together. */
  inTurn<Result>(work: () => Promise<Result> | Result): Promise<Result>;
}

export function createShares(): (caller: Caller, response: ServerResponse) => Share {
  const budget = createByteBudget(MAX_BYTES_IN_FLIGHT);
  const inQueue = createQueues();

  return (caller, response) => {
    const { socket } = response.req;
    // Hanging up does not end a query, whose memory stays in use.
    let workEnded: Promise<unknown> | undefined;

    function stopIfHungUp(): void {
      if (socket.destroyed) throw new ServerBusy();
    }

    return {
      async reserve(bytes) {
        stopIfHungUp();
        const ended = new Promise((end) => response.once('close', () => end(workEnded)));
        const isGranted = budget({ caller, bytes, ended, cutOff: () => socket.destroy() });
        workEnded = isGranted;
        if (!(await isGranted)) throw new ServerBusy();
      },
      inTurn(work) {
        const result = inQueue(caller.isKnown ? caller.key : 'unknown', () => {
          stopIfHungUp();
          return work();
        });
        workEnded = Promise.allSettled([result]);
        return result;
      },
    };
  };
}
