import type { FieldProps } from './field';

export type OptionValue = string | number;

export type Option<Value extends OptionValue> = {
  value: Value;
  label: string;
  detail?: string;
  /** Other names by which a search finds the option. */
  aliases?: string[];
};

export type SingleChoiceProps<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
};
