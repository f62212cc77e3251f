import { MINUTE } from '@/core/time';
import type { Unsubscribe } from '@/core/together';
import { categoriesByRecentUse, type CategoryUse } from '@/domain/categories/recentUse';
import { linkTo } from '@/domain/outsideRequests';
import { lengthPhrase } from '@/i18n/durations';
import type { QuickAction } from '@/services/quickActions';
import type { App } from '../app';
import { keepInStep } from './keepInStep';

/** As many as iOS and Android's launchers show. */
const MAX_QUICK_ACTIONS = 4;

function quickActionsFor({ category, lastLengthMin }: CategoryUse): QuickAction[] {
  if (lastLengthMin === null) return [];
  const { id: categoryId, name, slot } = category;
  const link = linkTo({ action: 'start', categoryId, durationMin: String(lastLengthMin) });
  return [{ name, slot, length: lengthPhrase(lastLengthMin * MINUTE), link }];
}

/** Has the app's icon offer the last-used categories, each with its last length. */
export const followQuickActions = (app: App): Unsubscribe =>
  keepInStep(
    app,
    ({ all }) => all && { categories: all.categories, sessions: all.sessions },
    async (data) => {
      // Until the older records are loaded, what the icon offered before the launch stands.
      if (!data) return;
      await app.services.offerQuickActions?.(
        categoriesByRecentUse(data.categories, data.sessions)
          .flatMap(quickActionsFor)
          .slice(0, MAX_QUICK_ACTIONS),
      );
    },
  ).stop;
