import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import type { LocalClock } from '@/core/localClock';
import type { Span } from '@/core/time';
import type { Catalog } from '@/domain/categories/catalog';
import { waysOutOf, type Shortening } from '@/domain/sessions/editing/waysOut';
import { useLocalClock } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { useTheme } from '@/hooks/useTheme';
import { categoryName } from '@/i18n/categoryName';
import { t } from '@/i18n/strings';
import { spanText, timeText } from '@/i18n/times';
import { editContextOf } from '@/state/actions/recordActions';
import type { RecordFormState } from './useRecordForm';

function moveText(from: Span, to: Span, local: LocalClock): string {
  if (to.end === from.end) return t('wayOut.moveStart', { time: timeText(to.start, local) });
  if (to.start === from.start) return t('wayOut.moveFinish', { time: timeText(to.end, local) });
  return t('wayOut.moveBoth', { times: spanText(to, local) });
}

function shortenText(all: readonly Shortening[], catalog: Catalog, local: LocalClock): string {
  const [only] = all;
  if (!only || all.length > 1) return t('wayOut.shortenSeveral', { count: all.length });
  const name = categoryName(catalog, only.record.categoryId);
  const times = spanText(only.kept, local);
  return only.rest
    ? t('wayOut.shortenAround', { name, times, laterTimes: spanText(only.rest, local) })
    : t('wayOut.shorten', { name, times });
}

/** The ways out of an overlap. Each says what it leaves, and saves the form. */
export function OverlapChoices({ form }: { readonly form: RecordFormState }): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const categories = useData((data) => data.categories);
  const ways = waysOutOf(form.facts, form.draft.changes, editContextOf(useLoadedApp()));
  if (!ways || (!ways.moveEdge && !ways.shortenNeighbours)) return null;

  return (
    <View style={tw`-mt-2 gap-2`}>
      {ways.moveEdge && (
        <Button
          kind="tinted"
          isCompact
          label={moveText(ways.picked, ways.moveEdge, local)}
          onPress={() => form.save('moveEdge')}
        />
      )}
      {ways.shortenNeighbours && (
        <Button
          kind="tinted"
          isCompact
          label={shortenText(ways.shortenNeighbours, categories, local)}
          onPress={() => form.save('shortenNeighbours')}
        />
      )}
    </View>
  );
}
