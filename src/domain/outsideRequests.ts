import type { Catalog } from './categories/catalog';
import { canBePlanned } from './limits';
import type { SessionEvent } from './sessions/sessionEvents';

/** What a button outside the app acts on. All of it is text, which a link or a notification carries. */
export type RequestSubject = Readonly<
  Partial<Record<'sessionId' | 'plannedEnd' | 'categoryId' | 'durationMin' | 'planItemId', string>>
>;

/** From a notification, a widget or the app's icon. Anyone can write a link, so nothing is sure. */
export type OutsideRequest = RequestSubject & { readonly action?: string };

const LINK_START = 'sweephand:///request?';

export const linkTo = (request: OutsideRequest): string =>
  LINK_START + new URLSearchParams(Object.entries(request)).toString();

/** Null for a link to a screen. */
export const requestIn = (link: string): OutsideRequest | null =>
  link.startsWith(LINK_START)
    ? Object.fromEntries(new URLSearchParams(link.slice(LINK_START.length)))
    : null;

function startEvent(request: OutsideRequest, { byId }: Catalog): SessionEvent | null {
  const category = byId.get(request.categoryId ?? '');
  const durationMin = Number(request.durationMin);
  const isLength = Number.isInteger(durationMin) && canBePlanned(durationMin);
  // Android lets people pin a quick action, which then outlives its category.
  if (!category || category.archived || !isLength) return null;
  return { type: 'start', plan: { categoryId: category.id, durationMin } };
}

/** Null for a plain tap, and for a request that lacks something. */
export function eventFor(request: OutsideRequest, categories: Catalog): SessionEvent | null {
  const { action, sessionId, plannedEnd } = request;
  switch (action) {
    case 'start':
      return startEvent(request, categories);
    case 'next':
    case 'stop':
      return sessionId ? { type: action, sessionId } : null;
    case 'extend':
    case 'fromNow':
      if (!sessionId || !plannedEnd) return null;
      return { type: 'extend', sessionId, plannedEnd, isFromNow: action === 'fromNow' };
    default:
      return null;
  }
}
