import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { Touchable } from '@/components/controls/Touchable';
import { Field } from '@/components/fields/Field';
import { SlotBadge } from '@/components/SlotBadge';
import { SLOTS, type Slot } from '@/domain/limits';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';

interface SlotFieldProps {
  readonly value: Slot;
  readonly onChange: (slot: Slot) => void;
}

export function SlotField({ value, onChange }: SlotFieldProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Field label={t('categories.colour')}>
      <ChipGroup label={t('categories.colour')}>
        {SLOTS.map((slot) => (
          <Touchable
            key={slot}
            role="radio"
            aria-label={t('common.slot', { slot })}
            aria-checked={slot === value}
            haptic="tick"
            onPress={() => onChange(slot)}
            style={tw.style(
              'rounded-full border-2 p-[3px]',
              slot === value ? 'border-ink' : 'border-page',
            )}
          >
            <SlotBadge slot={slot} size={40} />
          </Touchable>
        ))}
      </ChipGroup>
    </Field>
  );
}
