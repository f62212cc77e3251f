import { useState, type ComponentProps } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { CategoryChip } from '@/components/controls/CategoryChip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import type { Sheet } from '@/components/overlays/Sheet';
import { mergeTargetsOf } from '@/domain/categories/removal';
import type { Category } from '@/domain/rows';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { mergeCategory } from '@/state/actions/categoryActions';
import { offerUndo } from '@/state/toastStore';

interface MergeStep {
  readonly open: () => void;
  /** While it is open. It fills the editor's own sheet, since iOS can freeze as two modals swap. */
  readonly sheet?: ComponentProps<typeof Sheet>;
}

export function useMergeStep(source: Category | undefined, onClose: () => void): MergeStep {
  const app = useApp();
  const catalog = useData(({ categories }) => categories);
  const [isOpen, setIsOpen] = useState(false);
  const [targetId, setTargetId] = useState<string>();
  const open = (): void => setIsOpen(true);
  if (!source || !isOpen) return { open };

  const targets = mergeTargetsOf(catalog, source);
  const target = targets.find(({ id }) => id === targetId);
  const title = t('categories.mergeTitle', { name: source.name });

  const merge = (): void => {
    if (!target) return;
    const text = t('categories.mergedToast', { name: source.name, target: target.name });
    offerUndo(text, mergeCategory(app, source, target));
    onClose();
  };

  const footer = (
    <ButtonRow>
      <Button kind="tinted" label={t('common.back')} onPress={() => setIsOpen(false)} />
      <Button label={t('categories.merge')} disabled={!target} onPress={merge} />
    </ButtonRow>
  );
  const children = (
    <ChipGroup label={title}>
      {targets.map((each) => (
        <CategoryChip
          key={each.id}
          category={each}
          isSelected={each === target}
          onPress={() => setTargetId(each.id)}
        />
      ))}
    </ChipGroup>
  );
  return { open, sheet: { title, hint: t('categories.mergeHint'), onClose, footer, children } };
}
