import type { ReactNode } from 'react';
import { IntrusionLine } from '@/components/text/IntrusionLine';
import { Text } from '@/components/text/Text';
import { shortened } from '@/core/text';
import { MINUTE } from '@/core/time';
import type { SessionPlan } from '@/domain/sessions/session';
import { useThisMinute } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useIntrusion } from '@/hooks/useIntrusion';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { useLikelyMinutes } from './useLikelyMinutes';

/** A longer name would push the likely length off the line. */
const NAME_ROOM = 12;

interface ForecastProps {
  readonly plan: SessionPlan;
  /** Shown when there is nothing to foresee. */
  readonly children?: ReactNode;
}

/** What a session started now would probably take, and what it would run into. */
export function Forecast({ plan, children }: ForecastProps): ReactNode {
  const { tw } = useTheme();
  const now = useThisMinute();
  const { categoryId, durationMin, start = now } = plan;
  const name = shortened(useCategoryLook(categoryId).name, NAME_ROOM);
  const likelyMin = useLikelyMinutes(plan);
  const intrusion = useIntrusion({ categoryId, start, end: start + durationMin * MINUTE });
  if (!likelyMin && !intrusion) return children;

  return (
    <>
      {likelyMin && (
        <Text
          variant="small"
          numberOfLines={1}
          adjustsFontSizeToFit
          isTight
          style={tw`text-center`}
        >
          {t('insights.usually', {
            name,
            planned: durationMin * MINUTE,
            likely: likelyMin * MINUTE,
          })}
        </Text>
      )}
      {intrusion && <IntrusionLine {...intrusion} />}
    </>
  );
}
