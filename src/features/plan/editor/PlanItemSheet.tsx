import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { StartNowButton } from '@/components/controls/StartNowButton';
import { CategoryField } from '@/components/fields/CategoryField';
import { DurationField } from '@/components/fields/DurationField';
import { WallTimeField } from '@/components/fields/WallTimeField';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { instantsAt, wallTimeOf, type WallTime } from '@/core/calendar';
import type { PlanDraft } from '@/domain/plan/planItem';
import { isStarted } from '@/domain/plan/verdicts';
import type { PlanItem } from '@/domain/rows';
import { openTimer } from '@/flows/navigation';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useAllData } from '@/hooks/useDataDuring';
import { useDataNow } from '@/hooks/useDataNow';
import { useDurationDraft } from '@/hooks/useDurationDraft';
import { dayTitle } from '@/i18n/dates';
import { skippedTimeText } from '@/i18n/editProblemText';
import { dotted, t } from '@/i18n/strings';
import { spanText } from '@/i18n/times';
import { deleteItemAndTell, saveAndTell } from '../changeAndTell';
import { itemTimeOf, itemTimeSpan, type ItemTime } from '../itemTime';
import { FirstCategoryField } from './FirstCategoryField';
import { RepeatField } from './RepeatField';
import { useCategoryChoice } from './useCategoryChoice';

interface PlanItemSheetProps {
  readonly opened: ItemTime;
  readonly lastCategoryId?: string;
  readonly onSaved: (draft: PlanDraft) => void;
  readonly onClose: () => void;
}

/** Adds an item, or moves, changes, repeats, starts or deletes one. */
export function PlanItemSheet({
  opened,
  lastCategoryId,
  onSaved,
  onClose,
}: PlanItemSheetProps): ReactNode {
  const app = useApp();
  const local = useLocalClock();
  const today = useToday();
  // A field that is untouched follows what sync brings.
  const stored = useAllData(
    ({ plan }) => (opened.item && plan.all.findLast(({ id }) => id === opened.item?.id)) ?? null,
  );
  const saved = stored ? itemTimeOf(stored) : opened;
  const { item } = saved;
  const wasStarted = useDataNow(
    (data, now) => item !== undefined && isStarted(item, data, now),
    itemTimeSpan(saved),
  );

  const savedTime = wallTimeOf(saved.start, local.zone);
  const [time = savedTime, setTime] = useState<WallTime>();
  const [weekdays, setWeekdays] = useState<readonly number[]>([]);
  const category = useCategoryChoice(item?.categoryId, lastCategoryId);
  const duration = useDurationDraft(saved.durationMin);

  // An untouched start keeps its instant, also in the hour that the clocks repeat.
  const start = shallow(time, savedTime) ? saved.start : instantsAt(time, local.zone)[0];
  const isChanged =
    category.isChanged ||
    start !== saved.start ||
    duration.minutes !== saved.durationMin ||
    weekdays.length > 0;
  const times =
    start !== undefined &&
    duration.minutes !== null &&
    spanText(itemTimeSpan({ start, durationMin: duration.minutes }), local);

  // On a short screen the field at fault can be out of view, so Save names it.
  const faultyField =
    (category.naming.problem && 'category') ||
    (start === undefined && 'start') ||
    (duration.field.problem && 'duration');

  function save(): void {
    if (item && !isChanged) return onClose();
    const durationMin = duration.submit();
    if (durationMin === null || start === undefined) return;
    const categoryId = category.submit();
    if (categoryId === null) return;

    const draft = { categoryId, start, durationMin };
    void saveAndTell(app, draft, { id: item?.id, weekdays });
    onSaved(draft);
    onClose();
  }

  function showTimer(): void {
    onClose();
    openTimer();
  }

  function remove(doomed: PlanItem): void {
    deleteItemAndTell(app, doomed);
    onClose();
  }

  return (
    <Sheet
      title={t(item ? 'plan.editTitle' : 'plan.newTitle')}
      hint={dotted(dayTitle(time.day, today), times, wasStarted && t('plan.started'))}
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={
        <>
          {faultyField && (
            <Text variant="small" weight="semibold" color="alarm">
              {t(`plan.check.${faultyField}`)}
            </Text>
          )}
          <ButtonRow>
            {item && (
              <Button
                kind="destructive"
                icon="trash-outline"
                label={t('common.delete')}
                onPress={() => remove(item)}
              />
            )}
            <Button label={t('common.save')} onPress={save} />
          </ButtonRow>
        </>
      }
    >
      {item && <StartNowButton item={item} disabled={isChanged} onStarted={showTimer} />}
      {category.id ? (
        <CategoryField categoryId={category.id} onChange={category.choose} />
      ) : (
        <FirstCategoryField {...category.naming} />
      )}
      <WallTimeField
        label={t('plan.start')}
        error={start === undefined ? skippedTimeText(time, local) : undefined}
        value={time}
        onChange={setTime}
      />
      <DurationField {...duration.field} />
      <RepeatField day={time.day} weekdays={weekdays} onChange={setWeekdays} />
    </Sheet>
  );
}
