export type OptionValue = string | number;

export type Option<Value extends OptionValue> = { value: Value; label: string; detail?: string };
