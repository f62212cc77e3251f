import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField({ label, error, aside, ...props }: FieldProps & TextBoxProps): ReactNode {
  return (
    <Field label={label} error={error} aside={aside}>
      <TextBox label={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}
