import { Fragment, type ReactNode } from 'react';
import { useTranslator } from '@/hooks/useTranslator';

/**
 * Mounts its children afresh when the language changes, so that no memo, ours or a compiler's,
 * keeps the old words. It must hold no navigator, which would forget where the user is.
 */
export function InLanguage({ children }: { readonly children: ReactNode }): ReactNode {
  return <Fragment key={useTranslator().locale}>{children}</Fragment>;
}
