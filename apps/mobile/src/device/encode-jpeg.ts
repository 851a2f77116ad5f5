import { MAX_IMAGE_SIDE } from '@fsf/contract/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedPhoto } from './photos';

/** At this quality even 1600 × 1600 pixels of noise stay under the 4 MB limit. */
const JPEG_QUALITY = 0.85;

export interface CropArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Encodes `area` of an image of any format as a JPEG within the contract's limits. */
export async function encodeJpeg(
  uri: string,
  { x, y, width, height }: CropArea,
): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri).crop({ originX: x, originY: y, width, height });
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    context.resize(width > height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: jpeg.uri, aspectRatio: jpeg.width / jpeg.height };
}
