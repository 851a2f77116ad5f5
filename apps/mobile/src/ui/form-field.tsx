import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

type BoundField<Value> = {
  value: Value;
  onChange: (value: Value | undefined) => void;
  onBlur: () => void;
  error: string | undefined;
  /** Lets the form focus, and so scroll to, its first invalid input. */
  inputRef: RefCallBack;
};

type Props<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactNode;
};

/** Binds any field of this design system to react-hook-form. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: Props<Values, Name, Output>) {
  const {
    field: { value, onChange, onBlur, ref: inputRef },
    fieldState: { error },
  } = useController({ control, name });

  return children({ value, onChange, onBlur, inputRef, error: error?.message });
}
