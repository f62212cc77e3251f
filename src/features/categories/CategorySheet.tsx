import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { countCodePoints } from '@/core/text';
import type { NameProblem } from '@/domain/categories/category';
import { MAX_NAME_LENGTH, type Slot } from '@/domain/limits';
import type { Category } from '@/domain/rows';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { archiveCategory, saveCategory } from '@/state/actions/categoryActions';
import type { Undo } from '@/state/commit';
import { offerUndo } from '@/state/toastStore';
import { MergeOrDelete } from './MergeOrDelete';
import { SlotField } from './SlotField';
import { TargetField } from './TargetField';
import { useMergeStep } from './useMergeStep';
import { useTargetDraft } from './useTargetDraft';

/** A category to edit or, with no id, a slot to add one to. */
export interface CategoryTarget {
  readonly id?: string;
  readonly slot: Slot;
}

interface CategorySheetProps {
  readonly target: CategoryTarget;
  readonly onClose: () => void;
}

export function CategorySheet({ target, onClose }: CategorySheetProps): ReactNode {
  const app = useApp();
  const existing = useData(({ categories }) =>
    target.id ? categories.byId.get(target.id) : undefined,
  );
  const saved = { name: existing?.name ?? '', slot: existing?.slot ?? target.slot };
  const isOnDial = useData(
    ({ categories }) => existing && categories.active[existing.slot] === existing,
  );
  // A field that is untouched follows what sync brings.
  const [name = saved.name, setName] = useState<string>();
  const [slot = saved.slot, setSlot] = useState<Slot>();
  const [problem, setProblem] = useState<NameProblem>();
  const weekly = useTargetDraft(existing?.weeklyTarget);
  const merging = useMergeStep(existing, onClose);
  const isChanged = name !== saved.name || slot !== saved.slot || weekly.isChanged;

  function saveAnd(finish: (category: Category, undo: Undo) => void): void {
    const weeklyTarget = weekly.submit();
    if (weeklyTarget === undefined) return;
    const outcome = saveCategory(app, { name, slot, weeklyTarget }, existing);
    if (!outcome.ok) return setProblem(outcome.problem);
    finish(outcome.value, outcome.undo);
    onClose();
  }

  const save = (): void =>
    saveAnd((category, undo) => {
      if (isOnDial && !category.isActiveInSlot)
        offerUndo(t('categories.leftDialToast', { name: category.name }), undo);
    });

  const archive = (): void =>
    saveAnd((category) =>
      offerUndo(
        t('categories.archivedToast', { name: category.name }),
        archiveCategory(app, category),
      ),
    );

  if (merging.sheet) return <Sheet {...merging.sheet} hasUnsavedChanges={isChanged} />;
  return (
    <Sheet
      title={t(existing ? 'categories.editTitle' : 'categories.newTitle')}
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={
        <ButtonRow>
          {existing && !existing.archived && (
            <Button
              kind="tinted"
              icon="archive-outline"
              label={t('categories.archive')}
              onPress={archive}
            />
          )}
          <Button label={t('common.save')} onPress={save} />
        </ButtonRow>
      }
    >
      <TextField
        label={t('categories.name')}
        aside={`${countCodePoints(name.trim())}/${MAX_NAME_LENGTH}`}
        error={problem && t(`field.name.${problem}`)}
        value={name}
        onChangeText={(typed) => {
          setName(typed);
          setProblem(undefined);
        }}
        autoFocus={!existing}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <SlotField value={slot} onChange={setSlot} />
      <TargetField {...weekly.field} />
      {existing && <MergeOrDelete category={existing} onMerge={merging.open} onDeleted={onClose} />}
    </Sheet>
  );
}
