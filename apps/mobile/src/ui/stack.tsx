import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from './theme';

export type StackProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the space that the parent has left. */
  flex?: boolean;
};

export function Stack({ gap = 'none', align, justify, flex, style, ...viewProps }: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        flex && { flex: 1 },
        style,
      ]}
    />
  );
}
