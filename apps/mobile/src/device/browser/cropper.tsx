import { useState } from 'react';
import type EasyCrop from 'react-easy-crop';
import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { NavBar } from '../../ui/nav-bar';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, RADII, useTheme } from '../../ui/theme';
import type { CropArea } from '../encode-jpeg';

const ZOOM = { min: 1, max: 4, step: 0.05 };

export interface CropperProps {
  /** Handed in, because the library is loaded on demand. */
  CropSurface: typeof EasyCrop;
  uri: string;
  aspectRatio: number;
  title: string;
  /** `area` is in the image's pixels, or undefined if the seeker cancelled. */
  onFinish: (area?: CropArea) => void;
}

export function Cropper({ CropSurface, uri, aspectRatio, title, onFinish }: CropperProps) {
  const { colors } = useTheme();
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(ZOOM.min);
  const [area, setArea] = useState<CropArea>();
  const cancelCrop = () => onFinish();

  return (
    <Modal aria-label={title} onRequestClose={cancelCrop}>
      <Screen
        isScrollable={false}
        header={<NavBar title={title} leading="close" onBack={cancelCrop} />}
        footer={<Button label="Use photo" isDisabled={!area} onPress={() => onFinish(area)} />}
      >
        <View style={styles.stage}>
          <CropSurface
            image={uri}
            aspect={aspectRatio}
            crop={offset}
            zoom={zoom}
            maxZoom={ZOOM.max}
            onCropChange={setOffset}
            onZoomChange={setZoom}
            onCropAreaChange={(_percentages, pixels) => setArea(pixels)}
            cropperProps={{ role: 'group', 'aria-label': 'Crop area' }}
          />
        </View>
        <Text variant="note" align="center">
          Zoom in, then drag the photo into place.
        </Text>
        <Row gap="md">
          <Text variant="label">Zoom</Text>
          <input
            type="range"
            aria-label="Zoom"
            {...ZOOM}
            value={zoom}
            onChange={(event) => setZoom(event.target.valueAsNumber)}
            style={{ flex: 1, height: MIN_TARGET_SIZE, accentColor: colors.ink }}
          />
        </Row>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', borderRadius: RADII.cell, backgroundColor: 'black' },
});
