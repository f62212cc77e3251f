import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { CategoryField } from '@/components/fields/CategoryField';
import { WallTimeField } from '@/components/fields/WallTimeField';
import { Sheet } from '@/components/overlays/Sheet';
import type { RunningSession } from '@/domain/rows';
import { runningFacts } from '@/domain/sessions/sessionEdits';
import { useApp } from '@/hooks/useApp';
import { useSessionDraft } from '@/hooks/useSessionDraft';
import { t } from '@/i18n/strings';
import { correctSession } from '@/state/recordActions';

interface CorrectionSheetProps {
  readonly session: RunningSession;
  readonly onClose: () => void;
}

/** For a timer that was started late, or on the wrong ring. */
export function CorrectionSheet({ session, onClose }: CorrectionSheetProps): ReactNode {
  const app = useApp();
  const draft = useSessionDraft(runningFacts(session));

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
      <WallTimeField label={t('record.start')} {...draft.start} />
      <CategoryField categoryId={draft.category.value} onChange={draft.category.onChange} />
    </Sheet>
  );
}
