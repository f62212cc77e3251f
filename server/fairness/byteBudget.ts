import type { Caller } from './callers';

/** The memory that one request needs for its body or its page. */
interface Claim {
  readonly caller: Caller;
  readonly bytes: number;
  /** Resolves when the memory is free again. */
  readonly ended: Promise<unknown>;
  /** Ends the request early. */
  cutOff(): void;
}

/** Resolves to whether the claim may go ahead. */
type ByteBudget = (claim: Claim) => Promise<boolean>;

/**
 * Shares out `maxBytes`. First come, first served would let eight stalled uploads shut everyone else
 * out. So when it runs short, keys with no copy here give way first, and then whichever key holds
 * the most: its latest request is refused, or cut off if it has begun.
 */
export function createByteBudget(maxBytes: number): ByteBudget {
  const claims = new Set<Claim>();
  let usedBytes = 0;

  function remove(claim: Claim): void {
    if (claims.delete(claim)) usedBytes -= claim.bytes;
  }

  function inOrderOfGivingWay(): Claim[] {
    const heldByKey = new Map<string, number>();
    const ranked = [...claims].map((claim) => {
      const held = (heldByKey.get(claim.caller.key) ?? 0) + claim.bytes;
      heldByKey.set(claim.caller.key, held);
      return { claim, held, standing: Number(claim.caller.isKnown) };
    });
    // Reversed, so that of two equals the later gives way.
    ranked.reverse().sort((a, b) => a.standing - b.standing || b.held - a.held);
    return ranked.map(({ claim }) => claim);
  }

  function overBudget(): Claim[] {
    let excess = usedBytes - maxBytes;
    if (excess <= 0) return [];
    const order = inOrderOfGivingWay();
    return order.slice(0, order.findIndex(({ bytes }) => (excess -= bytes) <= 0) + 1);
  }

  return async (claim) => {
    claims.add(claim);
    usedBytes += claim.bytes;
    const givingWay = overBudget();
    if (givingWay.includes(claim)) {
      remove(claim);
      return false;
    }
    for (const other of givingWay) {
      remove(other);
      other.cutOff();
    }
    void claim.ended.then(() => remove(claim));
    await Promise.all(givingWay.map(({ ended }) => ended));
    return true;
  };
}
