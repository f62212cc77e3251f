import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { msOverPlan, type Total } from '@/domain/statistics/totals';
import { useTheme } from '@/hooks/useTheme';
import { lengthPhrase } from '@/i18n/durations';
import type { Words } from '@/i18n/phrase';
import { t } from '@/i18n/strings';
import { Figure } from './Figure';
import { sideOfPlan } from './wording';

/** At the usual text size. With larger text the tiles stack. */
const NARROWEST_TILE = 136;

/** Beside time that was added by hand, it says which sessions the margin is about. */
function marginOf(total: Total): Words {
  const over = msOverPlan(total);
  const subject = total.unplannedMs > 0 ? 'timedRan' : 'margin';
  return t(`statistics.${subject}.${sideOfPlan(over)}`, { duration: Math.abs(over) });
}

export function TotalTiles({ total }: { readonly total: Total }): ReactNode {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { actualMs, plannedMs, unplannedMs } = total;
  const tile = [tw`shrink grow py-3 pr-1`, { flexBasis: NARROWEST_TILE * fontScale }];
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Card style={tile}>
        <Figure
          testID="actual-total"
          label={t('statistics.actual')}
          value={lengthPhrase(actualMs)}
          remark={unplannedMs > 0 && t('statistics.partNotPlanned', { duration: unplannedMs })}
        />
      </Card>
      <Card style={tile}>
        <Figure
          label={t('statistics.planned')}
          value={lengthPhrase(plannedMs)}
          remark={plannedMs > 0 && marginOf(total)}
        />
      </Card>
    </View>
  );
}
