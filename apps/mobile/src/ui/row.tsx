import { Stack, type StackProps } from './stack';

type Props = StackProps & { wrap?: boolean };

export function Row({ align = 'center', gap = 'sm', wrap, style, ...stackProps }: Props) {
  return (
    <Stack
      {...stackProps}
      align={align}
      gap={gap}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
