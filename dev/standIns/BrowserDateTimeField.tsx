import { isDay } from '@/core/days';
import { MINUTE, toIso } from '@/core/time';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimeFieldProps } from '@/services/dateTimeField';
import { TYPEFACES } from '@/theme/typefaces';
import { useState, type ReactNode } from 'react';

interface InputProps {
  readonly type: 'date' | 'time';
  readonly label: string;
  readonly value: string;
  readonly onInput: (input: HTMLInputElement) => void;
}

/** Holds a half-typed value while it has focus, and shows the last whole one after. */
function Input({ type, label, value, onInput }: InputProps): ReactNode {
  const { colors } = useTheme();
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type={type}
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        onInput(target);
      }}
      onBlur={() => setTyped(null)}
      style={{
        flexGrow: 1,
        boxSizing: 'border-box',
        minHeight: 48,
        padding: '0 10px',
        border: `1px solid ${colors.edge}`,
        borderRadius: 10,
        background: colors.card,
        color: colors.ink,
        font: `16px ${TYPEFACES.regular}`,
      }}
    />
  );
}

export function BrowserDateTimeField({
  mode,
  label,
  value,
  onPick,
}: DateTimeFieldProps): ReactNode {
  return mode === 'date' ? (
    <Input
      type="date"
      label={label}
      value={value.day}
      onInput={(input) => isDay(input.value) && onPick({ ...value, day: input.value })}
    />
  ) : (
    <Input
      type="time"
      label={label}
      value={toIso(value.minute * MINUTE).slice(11, 16)}
      onInput={(input) =>
        input.value && onPick({ ...value, minute: Math.floor(input.valueAsNumber / MINUTE) })
      }
    />
  );
}
