import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { OfferCard } from '@/components/offers/OfferCard';
import type { SeriesItem } from '@/domain/plan/seriesIndex';
import { useApp } from '@/hooks/useApp';
import { useItemTitle } from '@/hooks/useData';
import { shortDateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { carryOnAndTell } from './carryOnAndTell';

interface CarryOnCardProps {
  /** The last items of the series that are running out. */
  readonly first: SeriesItem;
  readonly others: readonly SeriesItem[];
  /** Asks which to carry on, where there are several. */
  readonly onChoose: (ending: readonly SeriesItem[]) => void;
}

export function CarryOnCard({ first, others, onChoose }: CarryOnCardProps): ReactNode {
  const app = useApp();
  const name = useItemTitle(first);
  const ending = [first, ...others];
  const isAlone = others.length === 0;
  const date = shortDateText((others.at(-1) ?? first).series.day);

  return (
    <OfferCard
      title={isAlone ? name : t('series.several.title', { name, count: others.length })}
      detail={t(isAlone ? 'series.ending' : 'series.several.ending', { date })}
    >
      <Button
        isCompact
        kind="tinted"
        label={t('series.carryOn')}
        onPress={() => (isAlone ? carryOnAndTell(app, ending, ending) : onChoose(ending))}
      />
      <IconButton
        shape="bare"
        icon="close"
        label={t(isAlone ? 'series.letEnd' : 'series.several.letEnd')}
        onPress={() => carryOnAndTell(app, ending, [])}
      />
    </OfferCard>
  );
}
