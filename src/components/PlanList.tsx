import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MINUTE } from '@/core/time';
import type { SessionPlan } from '@/domain/sessions/session';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { durationText, spokenDuration } from '@/i18n/durations';
import { spokenList, t } from '@/i18n/strings';
import { Chip } from './controls/Chip';
import { Touchable } from './controls/Touchable';
import { Icon } from './Icon';
import { Loading } from './Loading';
import { RowGroup } from './RowGroup';
import { SlotBadge } from './SlotBadge';
import { Text } from './text/Text';

const LENGTHS_MIN = [5, 10, 15, 20, 25, 30, 45, 60, 90, 120, 180, 240];

interface Choosing {
  /** Says what choosing a category does, such as "Switch to Study". */
  readonly labelFor: (name: string) => string;
  readonly onChoose: (plan: SessionPlan) => void;
}

function PlanRow({
  plan,
  labelFor,
  onChoose,
}: Choosing & { readonly plan: SessionPlan }): ReactNode {
  const { tw } = useTheme();
  const { name, slot } = useCategoryLook(plan.categoryId);
  const [isOpen, setIsOpen] = useState(false);
  const duration = plan.durationMin * MINUTE;
  return (
    <>
      <View style={tw`flex-row`}>
        <Touchable
          aria-label={labelFor(name)}
          onPress={() => onChoose(plan)}
          style={tw`min-h-12 flex-1 flex-row items-center gap-3 pl-3`}
        >
          <SlotBadge slot={slot} size={26} />
          <Text variant="row" numberOfLines={2} style={tw`flex-1`}>
            {name}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t('timer.otherLength', { name, duration }).spoken}
          aria-expanded={isOpen}
          haptic="tick"
          onPress={() => setIsOpen(!isOpen)}
          style={tw`flex-row items-center gap-1 px-3`}
        >
          <Text variant="row" color="action">
            {durationText(duration)}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="action" />
        </Touchable>
      </View>
      {isOpen && (
        <View style={tw`flex-row flex-wrap gap-2 px-3 pb-3`}>
          {LENGTHS_MIN.map((durationMin) => (
            <Chip
              key={durationMin}
              label={durationText(durationMin * MINUTE)}
              aria-label={spokenList(spokenDuration(durationMin * MINUTE), labelFor(name))}
              style={tw`min-w-[22%] grow px-1`}
              onPress={() => onChoose({ ...plan, durationMin })}
            />
          ))}
        </View>
      )}
    </>
  );
}

/** Categories with a length each. One tap takes a row as it is, and another length is one more. */
export function PlanList({
  plans,
  ...choosing
}: Choosing & { readonly plans: readonly SessionPlan[] | undefined }): ReactNode {
  if (!plans) return <Loading />;
  return (
    <RowGroup>
      {plans.map((plan) => (
        <PlanRow key={plan.categoryId} plan={plan} {...choosing} />
      ))}
    </RowGroup>
  );
}
