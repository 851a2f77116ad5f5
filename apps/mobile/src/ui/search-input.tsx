import { Input, type InputProps } from './input';

export function SearchInput(props: Pick<InputProps, 'value' | 'onChange' | 'autoFocus'>) {
  return (
    <Input
      label="Search"
      placeholder="Search"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
