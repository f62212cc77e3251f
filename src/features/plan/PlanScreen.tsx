import { useState, type ReactNode } from 'react';
import { wallTimeOf } from '@/core/calendar';
import type { PlanDraft } from '@/domain/plan/planItem';
import { useApp } from '@/hooks/useApp';
import { zoneOf } from '@/state/app';
import { Carrier } from './carry/carrier';
import { PlanItemSheet } from './editor/PlanItemSheet';
import { heightOf } from './grid/geometry';
import type { ItemTime } from './itemTime';
import { useShownDays } from './useShownDays';
import { WeekPage } from './WeekPage';

export function PlanScreen(): ReactNode {
  const app = useApp();
  const shownDays = useShownDays();
  const [carrier] = useState(() => new Carrier(app));
  const [edited, setEdited] = useState<ItemTime | null>(null);
  const [lastCategoryId, setLastCategoryId] = useState<string>();

  function showSaved({ categoryId, start }: PlanDraft): void {
    const { day, minute } = wallTimeOf(start, zoneOf(app));
    setLastCategoryId(categoryId);
    shownDays.goTo(day);
    carrier.scroller.reveal(heightOf(minute));
  }

  return (
    <>
      <WeekPage shownDays={shownDays} carrier={carrier} onEdit={setEdited} />
      {edited && (
        <PlanItemSheet
          opened={edited}
          lastCategoryId={lastCategoryId}
          onSaved={showSaved}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
