import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

const ICON_SIZE = 24;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          const color = isSelected ? 'fire' : 'secondary';

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {options?.tabBarIcon?.({
                focused: isSelected,
                color: colors[color],
                size: ICON_SIZE,
              })}
              <Text
                variant={isSelected ? 'strong' : 'body'}
                size={12}
                color={color}
                maxFontSizeMultiplier={1.5}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
  },
  tab: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
