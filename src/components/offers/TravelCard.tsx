import type { ReactNode } from 'react';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { whenLoaded } from '@/state/loadData';
import { offerUndo } from '@/state/toastStore';
import { dismissTravel, keepClockTimes } from '@/state/travel';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { OfferCard } from './OfferCard';

/** Comes before an item that is due, which may be due only by the clocks at home. */
export function TravelCard(): ReactNode {
  const app = useApp();

  async function keep(): Promise<void> {
    const { count, undo } = keepClockTimes(await whenLoaded(app));
    if (count > 0) offerUndo(t('travel.kept', { count }), undo);
  }

  return (
    <OfferCard title={t('travel.title')} detail={t('travel.offer')}>
      <Button
        isCompact
        kind="tinted"
        label={t('travel.keepBriefly')}
        aria-label={t('travel.keep')}
        onPress={keep}
      />
      <IconButton
        shape="bare"
        icon="close"
        label={t('common.dismiss')}
        onPress={() => dismissTravel(app)}
      />
    </OfferCard>
  );
}
