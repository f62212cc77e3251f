import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { EarlierStartChip } from '@/components/controls/EarlierStartChip';
import { CategoryField } from '@/components/fields/CategoryField';
import { WallTimeField } from '@/components/fields/WallTimeField';
import { Sheet } from '@/components/overlays/Sheet';
import { wallTimeOf } from '@/core/calendar';
import { earlierStarts, lastStopBefore } from '@/domain/sessions/earlierStarts';
import { isMoved } from '@/domain/sessions/editing/pickedTimes';
import { runningFacts } from '@/domain/sessions/editing/sessionEdits';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { correctSession } from '@/state/actions/recordActions';
import type { SessionSheetProps } from './useSessionSheet';

/** For a timer that was started late, or on the wrong ring. */
export function CorrectionSheet({ session, onClose }: SessionSheetProps): ReactNode {
  const { tw } = useTheme();
  const app = useLoadedApp();
  const { zone } = useLocalClock();
  // Up to now, so that a picked start means the last such time before now, also past midnight.
  const facts = { ...runningFacts(session), end: useThisMinute() };
  const draft = useSessionDraft(facts);
  const lastStop = useDataDuring(facts, ({ sessions }) => lastStopBefore(sessions, facts.start));
  const offers = lastStop === undefined ? [] : earlierStarts(facts.start, lastStop);

  function save(): void {
    if (!draft.hasChanges) return onClose();
    const outcome = correctSession(app, session, draft.changes);
    if (outcome.ok) onClose();
    else draft.refuse(outcome.problem);
  }

  return (
    <Sheet
      title={t('correction.title')}
      hint={t('correction.hint')}
      hasUnsavedChanges={draft.hasChanges}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <View style={tw`gap-3`}>
        <WallTimeField label={t('record.start')} {...draft.start} />
        {offers.length > 0 && (
          <ChipGroup label={t('start.earlier')}>
            {offers.map((offer) => (
              <EarlierStartChip
                key={offer.back}
                {...offer}
                isSelected={!isMoved(offer.start, draft.start.value, zone)}
                onPress={() => draft.start.onChange(wallTimeOf(offer.start, zone))}
              />
            ))}
          </ChipGroup>
        )}
      </View>
      <CategoryField categoryId={draft.category.value} onChange={draft.category.onChange} />
    </Sheet>
  );
}
