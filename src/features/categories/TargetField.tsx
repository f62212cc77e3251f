import type { ReactNode } from 'react';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { MINUTE } from '@/core/time';
import { TARGET_BOUNDS } from '@/domain/limits';
import { spokenDuration } from '@/i18n/durations';
import { t } from '@/i18n/strings';

const CHOICES = ['none', ...TARGET_BOUNDS] as const;

export interface TargetFieldProps {
  readonly bound: (typeof CHOICES)[number];
  readonly hours: string;
  /** What the typed hours come to, if a target can be that long. */
  readonly minutes?: number;
  readonly isInvalid: boolean;
  readonly onBound: (bound: (typeof CHOICES)[number]) => void;
  readonly onHours: (typed: string) => void;
}

export function TargetField(props: TargetFieldProps): ReactNode {
  const { bound, hours, minutes, isInvalid, onBound, onHours } = props;
  return (
    <>
      <Field label={t('target.label')}>
        <ChipGroup label={t('target.label')}>
          {CHOICES.map((choice) => (
            <Chip
              key={choice}
              label={t(`target.choice.${choice}`)}
              isSelected={choice === bound}
              onPress={() => onBound(choice)}
            />
          ))}
        </ChipGroup>
      </Field>
      {bound !== 'none' && (
        <TextField
          label={t('target.hours')}
          aside={minutes === undefined ? undefined : spokenDuration(minutes * MINUTE)}
          error={isInvalid ? t('target.hours.problem') : undefined}
          value={hours}
          onChangeText={onHours}
          autoFocus={hours === ''}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
      )}
    </>
  );
}
