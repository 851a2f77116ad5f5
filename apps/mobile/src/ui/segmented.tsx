import { StyleSheet, View } from 'react-native';

import type { Option, OptionValue } from './option';
import { Text } from './text';
import { MIN_TARGET_SIZE, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';

type Props<Value extends OptionValue> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export function Segmented<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  const flexWrap = useLargeText() ? 'wrap' : 'nowrap';

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { flexWrap, backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.card, borderColor: colors.outline },
              ]}
            >
              <Text
                variant={isSelected ? 'strong' : 'body'}
                size={15}
                color={isSelected ? 'ink' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: MIN_TARGET_SIZE / 2 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    padding: 3,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
