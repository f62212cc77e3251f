import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { floorToMinute, type Instant } from '@/core/time';
import { SHORTEST_RECORD_MS } from '@/domain/limits';
import { useApp } from '@/hooks/useApp';
import { useClock, useLocalClock } from '@/hooks/useClock';
import { useCategoryLook, useData } from '@/hooks/useData';
import { editProblemText } from '@/i18n/editProblemText';
import { t } from '@/i18n/strings';
import { addRecord } from '@/state/actions/recordActions';
import { whenLoaded } from '@/state/loadData';
import { offerUndo, showToast } from '@/state/toastStore';
import type { StartDraft } from './useStartDraft';

interface RecordGapButtonProps {
  readonly draft: StartDraft;
  readonly start: Instant;
  readonly onClose: () => void;
}

/** Records the time from `start` until now, and starts nothing. */
export function RecordGapButton({ draft, start, onClose }: RecordGapButtonProps): ReactNode {
  const app = useApp();
  const local = useLocalClock();
  const categories = useData((data) => data.categories);
  const categoryId = draft.category.value;
  const { name } = useCategoryLook(categoryId);
  const duration = useClock((now) => floorToMinute(now - start));
  if (duration < SHORTEST_RECORD_MS) return null;

  async function record(): Promise<void> {
    if (draft.note.error) return;
    onClose();
    const end = app.now();
    const note = draft.note.value ?? undefined;
    const outcome = addRecord(
      await whenLoaded(app),
      { categoryId, start: draft.startAt(end), end },
      { note },
    );
    if (outcome.ok) offerUndo(t('record.added', { name, duration }), outcome.value.undo);
    else showToast({ text: editProblemText(outcome.problem, categories, local) });
  }

  const label = t('start.onlyRecord', { duration });
  return <Button kind="tinted" label={label.shown} aria-label={label.spoken} onPress={record} />;
}
