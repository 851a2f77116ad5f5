import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Landscape } from '../../ui/landscape';
import { LIGHT_COLORS } from '../../ui/palette';
import { Row } from '../../ui/row';
import { Seal } from '../../ui/seal';
import { Text } from '../../ui/text';
import { GUTTER, MAX_CONTENT_WIDTH, RADII, SPACING, useTheme } from '../../ui/theme';
import { useContentWidth } from '../../ui/use-content-width';

/** Mountain over Lake. */
const HEXAGRAM_NUMBER = 41;

function EdgeFade() {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={LIGHT_COLORS.page} />
            <Stop offset={0.08} stopColor={LIGHT_COLORS.page} stopOpacity={0} />
            <Stop offset={0.75} stopColor={LIGHT_COLORS.page} stopOpacity={0} />
            <Stop offset={0.99} stopColor={LIGHT_COLORS.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The painting fades into a light page that it spans. On a dark or wide page it is framed. */
export function WelcomeArt({ height }: { height: number }) {
  const { isDark } = useTheme();
  const contentWidth = useContentWidth();
  const isFramed = useWindowDimensions().width > MAX_CONTENT_WIDTH || isDark;
  const framedStyle = [styles.framed, { width: contentWidth, maxHeight: height - 2 * GUTTER }];

  return (
    <View aria-hidden style={[styles.painting, isFramed ? framedStyle : { maxHeight: height }]}>
      <Landscape number={HEXAGRAM_NUMBER} cropTop={32} cropHeight={383} />
      {!isFramed && <EdgeFade />}
      <Row align="flex-start" style={styles.inscription}>
        <Text
          variant="characters"
          size={36}
          allowFontScaling={false}
          style={{ marginTop: -SPACING.sm, color: LIGHT_COLORS.ink }}
        >
          {'风\n水'}
        </Text>
        <Seal character="福" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  painting: { overflow: 'hidden' },
  framed: {
    alignSelf: 'center',
    marginTop: GUTTER,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: LIGHT_COLORS.hairline,
  },
  inscription: { position: 'absolute', top: SPACING.xl, left: SPACING.xl },
});
