import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { instantsAt, wallTimeOf, type WallTime } from '@/core/calendar';
import { countCodePoints } from '@/core/text';
import type { Instant } from '@/core/time';
import { tidyName } from '@/domain/categories/category';
import { MAX_LABEL_LENGTH } from '@/domain/limits';
import type { PlanDraft } from '@/domain/plan/planItem';
import { useLocalClock } from '@/hooks/useClock';
import { useDurationDraft, type DurationDraft } from '@/hooks/useDurationDraft';
import type { ItemTime } from '../itemTime';
import { useCategoryChoice, type CategoryChoice } from './useCategoryChoice';
import { useRepeatDraft, type RepeatDraft } from './useRepeatDraft';

interface ItemForm {
  readonly category: CategoryChoice;
  readonly label: { readonly value: string; readonly onChangeText: (typed: string) => void };
  readonly isLabelTooLong: boolean;
  readonly time: { readonly value: WallTime; readonly onChange: (time: WallTime) => void };
  /** Missing for a time that the clocks skip. */
  readonly start: Instant | undefined;
  readonly duration: DurationDraft;
  readonly repeat: RepeatDraft;
  readonly isChanged: boolean;
  readonly faultyField?: 'category' | 'start' | 'duration' | 'until' | 'label';
  /** Null while a field is at fault, which from then on says so. */
  readonly submit: () => PlanDraft | null;
}

/** The editor's fields. One that is untouched follows `saved`, and so what sync brings. */
export function useItemForm(saved: ItemTime, lastCategoryId?: string): ItemForm {
  const { zone } = useLocalClock();
  const savedTime = wallTimeOf(saved.start, zone);
  const savedLabel = saved.item?.label ?? '';
  const [time = savedTime, setTime] = useState<WallTime>();
  const [typedLabel, setTypedLabel] = useState<string>();
  const category = useCategoryChoice(saved.item?.categoryId, lastCategoryId);
  const duration = useDurationDraft(saved.durationMin);
  const repeat = useRepeatDraft(saved.item, time.day);

  // An untouched start keeps its instant, also in the hour that the clocks repeat.
  const start = shallow(time, savedTime) ? saved.start : instantsAt(time, zone)[0];
  const label = typedLabel === undefined ? savedLabel : tidyName(typedLabel);
  const isLabelTooLong = countCodePoints(label) > MAX_LABEL_LENGTH;

  function submit(): PlanDraft | null {
    const durationMin = duration.submit();
    if (durationMin === null || start === undefined) return null;
    if (isLabelTooLong || repeat.field.problem) return null;
    const categoryId = category.submit();
    return categoryId === null ? null : { categoryId, start, durationMin, label };
  }

  return {
    category,
    label: { value: typedLabel ?? savedLabel, onChangeText: setTypedLabel },
    isLabelTooLong,
    time: { value: time, onChange: setTime },
    start,
    duration,
    repeat,
    isChanged:
      category.isChanged ||
      label !== savedLabel ||
      start !== saved.start ||
      duration.minutes !== saved.durationMin ||
      repeat.change !== undefined,
    faultyField:
      (category.naming.problem && 'category') ||
      (start === undefined && 'start') ||
      (duration.field.problem && 'duration') ||
      (isLabelTooLong && 'label') ||
      (repeat.field.problem && 'until'),
    submit,
  };
}
