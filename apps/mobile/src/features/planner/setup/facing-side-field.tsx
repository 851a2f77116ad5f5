import { SIDE_ANGLE, type Layout, type Side } from '@fsf/metaphysics/home';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '../../../ui/choice-chips';
import { useFontScale } from '../../../ui/font-scale';
import { Icon } from '../../../ui/icon';
import { ArrowUpIcon } from '../../../ui/icons';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { useIsNarrowScreen } from '../../../ui/use-is-narrow-screen';
import { LayoutPicture } from '../layout-picture';

const ARROW_SIZE = 16;
const CHIPS_WIDTH = 160;
const SIDE_OPTIONS = [
  { value: 'top', label: 'Top' },
  { value: 'bottom', label: 'Bottom' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;

type Props = { label: string; layout: Layout; value: Side; onChange: (side: Side) => void };

/** Asks which side of the drawing the seeker looked out from, and marks it with an arrow. */
export function FacingSideField({ label, layout, value, onChange }: Props) {
  const fontScale = useFontScale();
  const pictureSize = useIsNarrowScreen() ? 76 : 120;

  return (
    <Row wrap justify="space-between">
      <View style={{ width: CHIPS_WIDTH * fontScale, maxWidth: '100%' }}>
        <ChoiceChips label={label} options={SIDE_OPTIONS} value={value} onChange={onChange} />
      </View>
      <View style={styles.picture}>
        <LayoutPicture layout={layout} size={pictureSize} />
        <Stack
          align="center"
          style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${SIDE_ANGLE[value]}deg` }] }]}
        >
          <Icon icon={ArrowUpIcon} color="fire" size={ARROW_SIZE} strokeWidth={2.4} />
        </Stack>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { padding: ARROW_SIZE },
});
