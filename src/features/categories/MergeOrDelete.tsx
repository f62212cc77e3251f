import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { isInUse, mergeTargetsOf } from '@/domain/categories/removal';
import type { Category } from '@/domain/rows';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { useAllData } from '@/hooks/useDataDuring';
import { t } from '@/i18n/strings';
import { deleteCategory } from '@/state/actions/categoryActions';
import { offerUndo } from '@/state/toastStore';

interface MergeOrDeleteProps {
  readonly category: Category;
  readonly onMerge: () => void;
  readonly onDeleted: () => void;
}

/** Each shows only where it can be done: Delete is for a category without records or plan items. */
export function MergeOrDelete({ category, onMerge, onDeleted }: MergeOrDeleteProps): ReactNode {
  const app = useApp();
  const canMerge = useData(({ categories }) => mergeTargetsOf(categories, category).length > 0);
  const canDelete = useAllData((data) => !isInUse(data, category));
  if (!canMerge && !canDelete) return null;

  function remove(): void {
    const undo = deleteCategory(app, category);
    if (!undo) return;
    offerUndo(t('categories.deletedToast', { name: category.name }), undo);
    onDeleted();
  }

  return (
    <ButtonRow>
      {canMerge && (
        <Button
          kind="link"
          isCompact
          icon="git-merge-outline"
          label={t('categories.mergeInto')}
          onPress={onMerge}
        />
      )}
      {canDelete && (
        <Button
          kind="destructive"
          isCompact
          icon="trash-outline"
          label={t('common.delete')}
          onPress={remove}
        />
      )}
    </ButtonRow>
  );
}
