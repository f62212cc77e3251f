import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from '@/core/numbers';
import { MINUTE } from '@/core/time';
import { canBePlanned, MAX_PLAN_MIN, MIN_PLAN_MIN, PLAN_STEP_MIN } from '@/domain/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DurationDraft } from '@/hooks/useDurationDraft';
import { useTheme } from '@/hooks/useTheme';
import { durationText, spokenDuration } from '@/i18n/durations';
import { readingsOf } from '@/i18n/readDuration';
import { dotted, t } from '@/i18n/strings';
import { Chip } from '../controls/Chip';
import { ChipGroup } from '../controls/ChipGroup';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { Field } from './Field';
import { TextBox } from './TextBox';

const PRESETS_MIN = [15, 25, 30, 45, 60, 90, 120];

type DurationFieldProps = DurationDraft['field'] & {
  /** A length to offer among the usual ones. */
  readonly suggestedMin?: number;
  readonly onSubmit?: () => void;
};

/** A length that can be typed, stepped or picked. */
export function DurationField({
  value,
  onChange,
  problem,
  suggestedMin,
  onSubmit,
}: DurationFieldProps): ReactNode {
  const { tw } = useTheme();
  const isTyped = typeof value === 'string';
  const readings = isTyped ? readingsOf(value) : [value];
  const [minutes] = readings.length === 1 ? readings : [];
  const meanings = readings.length > 1 ? readings.filter(canBePlanned) : [];
  const question = meanings.length > 0 ? t('field.duration.ambiguous') : undefined;
  const presets = [...new Set(PRESETS_MIN.concat(suggestedMin ?? []))].sort((a, b) => a - b);
  useAnnouncement(question);

  function step(direction: 1 | -1): void {
    const steps =
      (direction > 0 ? Math.floor : Math.ceil)((readings[0] ?? 0) / PLAN_STEP_MIN) + direction;
    onChange(clamp(steps * PLAN_STEP_MIN, MIN_PLAN_MIN, MAX_PLAN_MIN));
  }

  return (
    <View style={tw`gap-3`}>
      <Field label={t('field.duration')} error={problem && t(`field.duration.${problem}`)}>
        <View style={tw`flex-row items-center gap-3`}>
          <IconButton
            icon="remove"
            shape="round"
            label={t('field.shorter')}
            onPress={() => step(-1)}
          />
          <TextBox
            label={dotted(
              t('field.duration'),
              minutes !== undefined && spokenDuration(minutes * MINUTE),
            )}
            value={isTyped ? value : durationText(value * MINUTE)}
            onChangeText={onChange}
            isInvalid={Boolean(problem)}
            weight="bold"
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            onSubmitEditing={onSubmit}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            style={tw`flex-1 py-1 text-center text-[22px]`}
          />
          <IconButton icon="add" shape="round" label={t('field.longer')} onPress={() => step(1)} />
        </View>
      </Field>
      {question && !problem && (
        <Text variant="small" weight="semibold" color="ink">
          {question}
        </Text>
      )}
      <ChipGroup label={question ?? t('field.presets')}>
        {(question ? meanings : presets).map((choice) => (
          <Chip
            key={choice}
            label={durationText(choice * MINUTE)}
            aria-label={spokenDuration(choice * MINUTE)}
            isSelected={choice === minutes}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
