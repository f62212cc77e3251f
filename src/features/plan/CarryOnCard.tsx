import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { OfferCard } from '@/components/OfferCard';
import { addDays } from '@/core/days';
import { onwardFrom } from '@/domain/plan/planTimeline';
import { endingSeries, SERIES_DAYS, type SeriesItem } from '@/domain/plan/series';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDataDuring } from '@/hooks/useDataDuring';
import { useTheme } from '@/hooks/useTheme';
import { shortDateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { whenLoaded } from '@/state/loadData';
import { carryOnSeries, letSeriesEnd } from '@/state/seriesActions';
import { offerUndo } from '@/state/toastStore';
import { dateTextNow, itemTitle } from './planWords';

function Offer({ last }: { readonly last: SeriesItem }): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const name = useData(({ categories }) => itemTitle(last, categories));
  const { id, day } = last.series;

  async function carryOn(): Promise<void> {
    const { count, undo } = carryOnSeries(await whenLoaded(app), last);
    const date = dateTextNow(app, addDays(day, SERIES_DAYS));
    if (count > 0) offerUndo(t('series.carriedOn', { date }), undo);
  }

  async function letEnd(): Promise<void> {
    const undo = letSeriesEnd(await whenLoaded(app), id);
    offerUndo(t('series.ends', { name, date: dateTextNow(app, day) }), undo);
  }

  return (
    <View style={tw`mx-3 mb-2`}>
      <OfferCard title={name} detail={t('series.ending', { date: shortDateText(day) })}>
        <Button isCompact kind="tinted" label={t('series.carryOn')} onPress={carryOn} />
        <View style={tw`-mr-2`}>
          <IconButton shape="bare" icon="close" label={t('series.letEnd')} onPress={letEnd} />
        </View>
      </OfferCard>
    </View>
  );
}

/** Offers to carry on a series that is in its last two weeks, one series at a time. */
export const CarryOnCard = memo(function CarryOnCard(): ReactNode {
  const now = useThisMinute();
  const { zone } = useLocalClock();
  const data = useDataDuring(onwardFrom(now), (coming) => coming);
  const last = useMemo(() => data && endingSeries(data, now, zone), [data, now, zone]);
  // With a key, the next series' buttons are new ones, which a double tap does not reach.
  return last && <Offer key={last.series.id} last={last} />;
});
