import type { PalmFacts } from '@fsf/contract/palm';
import { ELEMENT_NAMES } from '@fsf/lore/names';
import { PALACES, PALM_LINES, type Palace, type PalmLine } from '@fsf/metaphysics';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { PhotoCanvas, PhotoTag } from '../result/photo-canvas';
import { LineStroke, LineTag, LineTouchTargets, PalaceMark } from './palm-marks';
import { getPalmViewport } from './palm-viewport';

export type PalmLayer = 'lines' | 'mounts';
export type PalmSelection = { section: PalmLine | 'shape' } | { section: 'mounts'; palace: Palace };

type Props = {
  uri: string | undefined;
  facts: PalmFacts;
  layer: PalmLayer;
  selection: PalmSelection | undefined;
  onSelect: (selection: PalmSelection) => void;
};

export function PalmPhoto(props: Props) {
  return (
    <PhotoCanvas aspectRatio={1}>{(size) => <MarkedPalm {...props} size={size} />}</PhotoCanvas>
  );
}

function MarkedPalm({ uri, facts, layer, selection, onSelect, size }: Props & { size: number }) {
  const { overlay, traits } = facts;
  const { photoStyle, projectPoint } = getPalmViewport(overlay, size);
  const lines = PALM_LINES.flatMap((line) => {
    const points = overlay.lines[line]?.map(projectPoint);
    return points
      ? [{ line, points, viewSize: size, onPress: () => onSelect({ section: line }) }]
      : [];
  });
  const isDimmed = (line: PalmLine) =>
    layer === 'mounts' || (selection !== undefined && selection.section !== line);

  return (
    <>
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          accessibilityLabel="The palm, with its lines traced"
          style={photoStyle}
        />
      )}
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        {lines.map(({ line, points }) => (
          <LineStroke key={line} line={line} points={points} isDimmed={isDimmed(line)} />
        ))}
      </Svg>
      {layer === 'lines' ? (
        <>
          {lines.map((props) => (
            <LineTouchTargets key={props.line} {...props} />
          ))}
          {lines.map((props) => (
            <LineTag key={props.line} {...props} isThumbOnLeft={facts.side === 'left'} />
          ))}
          <Touchable onPress={() => onSelect({ section: 'shape' })} style={styles.shapeTag}>
            <PhotoTag
              label={`${ELEMENT_NAMES[traits.shape]} hand${traits.isShapeConfirmed ? '' : '?'}`}
            />
          </Touchable>
        </>
      ) : (
        PALACES.map((palace) => (
          <PalaceMark
            key={palace}
            palace={palace}
            viewSize={size}
            point={projectPoint(overlay.palaces[palace])}
            isSelected={selection?.section === 'mounts' && selection.palace === palace}
            onPress={() => onSelect({ section: 'mounts', palace })}
          />
        ))
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shapeTag: {
    position: 'absolute',
    top: 0,
    left: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
});
