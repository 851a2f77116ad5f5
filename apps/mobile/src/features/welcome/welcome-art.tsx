import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Landscape } from '../../ui/landscape';
import { Row } from '../../ui/row';
import { Seal } from '../../ui/seal';
import { Text } from '../../ui/text';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../ui/theme';

/** Mountain over Lake. */
const HEXAGRAM_NUMBER = 41;

export function WelcomeArt({ height }: { height: number }) {
  const gradientId = useId();
  const { colors, isDark } = useTheme();
  const dimming = isDark ? 0.62 : 0;

  return (
    <View aria-hidden style={[styles.frame, { maxHeight: height }]}>
      <Landscape number={HEXAGRAM_NUMBER} cropTop={32} cropHeight={383} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.page} />
              <Stop offset={0.08} stopColor={colors.page} stopOpacity={dimming} />
              <Stop offset={0.75} stopColor={colors.page} stopOpacity={dimming} />
              <Stop offset={0.99} stopColor={colors.page} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Row align="flex-start" style={styles.inscription}>
        <Text variant="characters" size={36} allowFontScaling={false} style={styles.characters}>
          {'风\n水'}
        </Text>
        <Seal character="福" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', overflow: 'hidden' },
  inscription: { position: 'absolute', top: SPACING.xl, left: SPACING.xl },
  characters: { marginTop: -SPACING.sm },
});
