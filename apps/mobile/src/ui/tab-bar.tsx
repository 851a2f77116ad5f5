import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from './display';
import { Seal } from './seal';
import { Text } from './text';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

const ICON_SIZE = 24;
const RAIL_WIDTH = 88;

function TabButtons({ state, descriptors, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();

  return state.routes.map((route, index) => {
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
        {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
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
  });
}

/** A bar along the bottom edge. In a wide window it is a rail, in the margin beside the content. */
export function TabBar(props: BottomTabBarProps) {
  const { colors } = useTheme();
  const isRail = useDisplay().sizeClass === 'wide';
  const { top, bottom } = props.insets;
  const surfaceStyle = { backgroundColor: colors.card, borderColor: colors.hairline };

  if (isRail) {
    return (
      <>
        <View
          role="navigation"
          style={[styles.rail, surfaceStyle, { paddingTop: top + SPACING.lg }]}
        >
          <Seal character="福" size={36} />
          <View role="tablist" style={styles.railTabs}>
            <TabButtons {...props} />
          </View>
        </View>
        <View style={{ height: bottom }} />
      </>
    );
  }
  return (
    <View role="navigation" style={[styles.bar, surfaceStyle, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.barTabs}>
        <TabButtons {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  barTabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
  },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: RAIL_WIDTH,
    alignItems: 'center',
    gap: SPACING.xl,
    borderRightWidth: 1,
  },
  railTabs: { alignSelf: 'stretch', gap: SPACING.lg },
  tab: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
