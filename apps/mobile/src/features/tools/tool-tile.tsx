import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { useLargeText } from '../../ui/use-large-text';
import type { ToolGlyph } from './tool-glyphs';

const GLYPH_SIZE = 44;

type Props = { title: string; glyph: ToolGlyph; badge?: string; onPress: () => void };

export function ToolTile({ title, glyph, badge, onPress }: Props) {
  const { colors } = useTheme();
  const isListItem = useLargeText();
  const isNarrow = useIsNarrowScreen();

  return (
    <Panel
      label={badge ? `${title}, ${badge}` : title}
      onPress={onPress}
      style={isListItem ? styles.listItem : styles.tile}
    >
      <Svg width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox={glyph.viewBox ?? '0 0 24 24'}>
        <Path
          d={glyph.outline}
          fill="none"
          stroke={colors.ink}
          strokeWidth={0.85}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={glyph.accent} fill={colors.fire} />
      </Svg>
      <Text
        variant="strong"
        size={isNarrow ? 13 : 15}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
      {badge ? (
        <Text variant="strong" size={12} color="wood" style={!isListItem && styles.badge}>
          {badge}
        </Text>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl, paddingHorizontal: 2 },
  listItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  badge: { position: 'absolute', top: 6, right: SPACING.md },
});
