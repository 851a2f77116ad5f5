import { drawPalm } from '../../../packages/vision/test/drawn-palm';
import { drawRoom } from '../../../packages/vision/test/drawn-room';

/** Each photo with the rest of its `POST /reading` body. */
export const SAMPLE_PHOTOS = [
  { jpeg: await drawPalm(), kind: 'palm', inputs: {} },
  { jpeg: await drawRoom(), kind: 'room', inputs: { roomType: 'bedroom' } },
] as const;
