import { useState } from 'react';
import { usualCategory } from '@/domain/categories/catalog';
import { isSameName, type NameProblem } from '@/domain/categories/category';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { bringBackCategory, saveCategory } from '@/state/actions/categoryActions';
import type { FirstCategoryFieldProps } from './FirstCategoryField';

export interface CategoryChoice {
  /** Missing while there is no category to choose. */
  readonly id: string | undefined;
  readonly isChanged: boolean;
  readonly choose: (id: string) => void;
  readonly naming: FirstCategoryFieldProps;
  /** Gives the id, first saving the category that was named. Null if its name is refused. */
  readonly submit: () => string | null;
}

/** The editor's category: the item's own, else the one last planned, else the outermost ring's. */
export function useCategoryChoice(ownId?: string, lastId?: string): CategoryChoice {
  const app = useApp();
  const catalog = useData(({ categories }) => categories);
  const [chosenId = ownId, choose] = useState<string>();
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<NameProblem>();

  const last = catalog.byId.get(lastId ?? '');
  const id = chosenId ?? (last && !last.archived ? last : usualCategory(catalog))?.id;

  function saveNamed(): string | null {
    // A name is asked for only while every category is archived.
    const namesake = catalog.all.find((category) => isSameName(category.name, name));
    if (namesake) {
      bringBackCategory(app, namesake);
      return namesake.id;
    }
    const added = saveCategory(app, { name, slot: 1 });
    if (added.ok) return added.value.id;
    setProblem(added.problem);
    return null;
  }

  function rename(typed: string): void {
    setName(typed);
    setProblem(undefined);
  }

  return {
    id,
    isChanged: chosenId !== ownId || name !== '',
    choose,
    naming: { name, problem, onChange: rename },
    submit: () => id ?? saveNamed(),
  };
}
