import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { msOverPlan, type Total } from '@/domain/statistics/totals';
import { useTheme } from '@/hooks/useTheme';
import type { DurationStyle } from '@/i18n/durations';
import { t } from '@/i18n/strings';
import { Figure } from './Figure';
import { marginText } from './wording';

/** At the usual text size. With larger text the tiles stack. */
const NARROWEST_TILE = 136;

/** Beside time that was added by hand, it says which sessions the margin is about. */
function marginOf(total: Total, say: DurationStyle): string {
  const margin = marginText(msOverPlan(total), say);
  return total.unplannedMs > 0 ? t('statistics.timedRan', { margin }) : margin;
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
          value={(say) => say(actualMs)}
          remark={(say) =>
            unplannedMs > 0 && t('statistics.partNotPlanned', { duration: say(unplannedMs) })
          }
        />
      </Card>
      <Card style={tile}>
        <Figure
          label={t('statistics.planned')}
          value={(say) => say(plannedMs)}
          remark={(say) => plannedMs > 0 && marginOf(total, say)}
        />
      </Card>
    </View>
  );
}
