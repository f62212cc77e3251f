import { requestIn } from '@/domain/outsideRequests';

/** A link that asks for something names no screen, and is left to `useOutsideRequests`. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!requestIn(link.path)) return link.path;
  return link.initial ? '/' : null;
}
