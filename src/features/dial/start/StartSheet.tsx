import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Sheet } from '@/components/overlays/Sheet';
import { PlanList } from '@/components/PlanList';
import { NameAndFacts } from '@/components/text/NameAndFacts';
import { MINUTE } from '@/core/time';
import type { SessionPlan } from '@/domain/sessions/session';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useRecentPlans } from '@/hooks/useRecentPlans';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import { Forecast } from '../Forecast';
import { RecordGapButton } from './RecordGapButton';
import { StartFields } from './StartFields';
import { useStartDraft } from './useStartDraft';

/** It names the category, whose field takes a scroll on a small phone. */
function PlannedEnd({ plan }: { readonly plan: SessionPlan }): ReactNode {
  const { tw } = useTheme();
  const { name } = useCategoryLook(plan.categoryId);
  const time = useClock((now, local) =>
    timeAndDayText((plan.start ?? now) + plan.durationMin * MINUTE, now, local),
  );
  return (
    <View>
      <View style={tw`items-center`}>
        <NameAndFacts variant="row" isTight name={name} facts={t('dial.ends', { time })} />
      </View>
      <Forecast plan={plan} />
    </View>
  );
}

interface StartSheetProps {
  readonly firstCategoryId: string;
  readonly onClose: () => void;
}

export function StartSheet({ firstCategoryId, onClose }: StartSheetProps): ReactNode {
  const app = useApp();
  const draft = useStartDraft(firstCategoryId);
  const plans = useRecentPlans();
  const [isChoosingNext, setIsChoosingNext] = useState(false);
  const categoryId = draft.category.value;
  const durationMin = draft.duration.minutes;
  const start = draft.earlier.value?.start;

  function submit(): void {
    const plan = draft.submit();
    if (!plan) return;
    onClose();
    void actOnTimer(app, { type: 'start', plan });
  }

  function chooseNext(plan: SessionPlan | null): void {
    draft.next.onChange(plan);
    setIsChoosingNext(false);
  }

  // The same sheet with other contents, since iOS cannot swap one modal for another.
  if (isChoosingNext)
    return (
      <Sheet
        title={t('then.title')}
        hint={t('then.hint')}
        onClose={() => setIsChoosingNext(false)}
        footer={<Button kind="tinted" label={t('then.nothing')} onPress={() => chooseNext(null)} />}
      >
        <PlanList
          plans={plans}
          labelFor={(name) => t('then.category', { name })}
          onChoose={chooseNext}
        />
      </Sheet>
    );

  return (
    <Sheet
      title={t('dial.startTitle')}
      hasUnsavedChanges={Boolean(draft.note.value?.trim())}
      onClose={onClose}
      footer={
        <>
          {durationMin && <PlannedEnd plan={{ categoryId, durationMin, start }} />}
          <ButtonRow>
            {start && <RecordGapButton draft={draft} start={start} onClose={onClose} />}
            <Button icon="play" label={t('dial.start')} onPress={submit} />
          </ButtonRow>
        </>
      }
    >
      <StartFields draft={draft} onSubmit={submit} onChooseNext={() => setIsChoosingNext(true)} />
    </Sheet>
  );
}
