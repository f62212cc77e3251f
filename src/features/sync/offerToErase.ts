import { hostOf } from '@/domain/sync/serverAddress';
import { t } from '@/i18n/strings';
import { ask } from '@/state/questionStore';
import { isSettled, type ServerCopy } from '@/state/sync/serverCopies';
import type { Sync } from '@/state/sync/sync';
import { showToast } from '@/state/toastStore';

/** A failure is asked about again, since a key that was given up is nowhere else on this device. */
async function offerOne(sync: Sync, copy: ServerCopy): Promise<void> {
  const host = hostOf(copy.address);
  const question = {
    icon: 'trash-outline',
    title: t('sync.former.title'),
    no: t('sync.former.keep'),
    isDestructive: true,
  } as const;

  let words = { text: t('sync.former.text', { host }), yes: t('sync.erase.confirm') };
  while (await ask({ ...question, ...words })) {
    const fate = await sync.eraseFormerCopy(copy);
    if (isSettled(fate)) return showToast({ text: t(`sync.copy.${fate}`, { host }) });
    const text = t('sync.former.failed', { host, cause: t(`sync.cause.${fate}`) });
    words = { text, yes: t('common.tryAgain') };
  }
}

/** Follows a change of server or key, which leaves the records on these servers. */
export async function offerToErase(sync: Sync, copies: readonly ServerCopy[]): Promise<void> {
  for (const copy of copies) await offerOne(sync, copy);
}
