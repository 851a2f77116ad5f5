import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

export function TextField({ label, hint, error, ...inputProps }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
