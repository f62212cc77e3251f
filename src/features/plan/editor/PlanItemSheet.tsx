import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { StartNowButton } from '@/components/controls/StartNowButton';
import { CategoryField } from '@/components/fields/CategoryField';
import { DurationField } from '@/components/fields/DurationField';
import { TextField } from '@/components/fields/TextField';
import { WallTimeField } from '@/components/fields/WallTimeField';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { draftOf, type PlanDraft } from '@/domain/plan/planItem';
import { isInSeries } from '@/domain/plan/seriesIndex';
import { isStarted } from '@/domain/plan/verdicts';
import type { PlanItem } from '@/domain/rows';
import type { SessionPlan } from '@/domain/sessions/session';
import { openTimer } from '@/flows/navigation';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDataNow } from '@/hooks/useDataNow';
import { dayTitle } from '@/i18n/dates';
import { skippedTimeText } from '@/i18n/editProblemText';
import { dotted, t } from '@/i18n/strings';
import { spanText } from '@/i18n/times';
import { currentItem } from '@/state/actions/planActions';
import { askScope } from '../askScope';
import { deleteAndTell, repeatAndTell, saveAndTell, type RepeatChange } from '../changeAndTell';
import { itemTimeOf, itemTimeSpan, type ItemTime } from '../itemTime';
import { FirstCategoryField } from './FirstCategoryField';
import { KeptTimeOffer } from './KeptTimeOffer';
import { RepeatField } from './RepeatField';
import { useItemForm } from './useItemForm';

interface PlanItemSheetProps {
  readonly opened: ItemTime;
  readonly lastCategoryId?: string;
  readonly onSaved: (draft: PlanDraft) => void;
  readonly onClose: () => void;
}

const withFollowing = ({ id }: PlanItem): RepeatChange => ({ kind: 'changeSeries', id });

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
  const stored = useData(() => currentItem(app, opened.item?.id));
  const saved = stored ? itemTimeOf(stored) : opened;
  const { item } = saved;
  const wasStarted = useDataNow(
    (data, now) => item !== undefined && isStarted(item, data, now),
    itemTimeSpan(saved),
  );

  const form = useItemForm(saved, lastCategoryId);
  const { category, time, start, duration, repeat, isChanged, faultyField } = form;
  const times =
    start !== undefined &&
    duration.minutes !== null &&
    spanText(itemTimeSpan({ start, durationMin: duration.minutes }), local);

  function finish(draft: PlanDraft, change?: RepeatChange): void {
    if (change) void repeatAndTell(app, draft, change);
    else saveAndTell(app, draft, item?.id);
    onSaved(draft);
    onClose();
  }

  async function save(): Promise<void> {
    if (item && !isChanged) return onClose();
    const draft = form.submit();
    if (!draft) return;
    // Other days or another end can only be meant for the following ones too.
    if (repeat.change || !isInSeries(item)) return finish(draft, repeat.change);
    const scope = await askScope(app, item, { title: t('series.scope.change') });
    if (scope) finish(draft, scope === 'following' ? withFollowing(item) : undefined);
  }

  async function remove(doomed: PlanItem): Promise<void> {
    const question = { title: t('series.scope.delete'), isDestructive: true };
    const scope = isInSeries(doomed) ? await askScope(app, doomed, question) : 'single';
    if (!scope) return;
    void deleteAndTell(app, doomed, scope);
    onClose();
  }

  async function startTimer(plan: SessionPlan): Promise<void> {
    if (!(await actOnTimer(app, { type: 'start', plan }))) return;
    onClose();
    openTimer();
  }

  return (
    <Sheet
      title={t(item ? 'plan.editTitle' : 'plan.newTitle')}
      hint={dotted(
        dayTitle(time.value.day, today),
        times,
        repeat.field.until && t('series.everyWeek'),
        wasStarted && t('plan.started'),
      )}
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={
        <>
          {/* On a short screen the field at fault can be out of view. */}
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
      {item && <StartNowButton item={item} disabled={isChanged} onStart={startTimer} />}
      {isInSeries(item) && !isChanged && (
        <KeptTimeOffer
          item={item}
          onAccept={(kept) => finish({ ...draftOf(item), ...kept }, withFollowing(item))}
        />
      )}
      {category.id ? (
        <CategoryField categoryId={category.id} onChange={category.choose} />
      ) : (
        <FirstCategoryField {...category.naming} />
      )}
      <WallTimeField
        label={t('plan.start')}
        error={start === undefined ? skippedTimeText(time.value, local) : undefined}
        {...time}
      />
      <DurationField {...duration.field} />
      <RepeatField {...repeat.field} />
      <TextField
        label={t('plan.label')}
        placeholder={t('plan.label.example')}
        error={form.isLabelTooLong ? t('plan.label.tooLong') : undefined}
        returnKeyType="done"
        {...form.label}
      />
    </Sheet>
  );
}
