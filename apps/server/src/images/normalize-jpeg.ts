import { MAX_IMAGE_SIDE } from '@fsf/contract/limits';
import sharp from 'sharp';
import { ApiError } from '../http/api-error';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 90;

export function hasJpegSignature(bytes: Buffer): boolean {
  return bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

function rejectDamagedFile(): never {
  throw new ApiError('invalid_image', 'That photo is damaged or was cut short. Try another one.');
}

/** Validates an upload and re-encodes it upright. Re-encoding drops all metadata, GPS included. */
export async function normalizeJpeg(upload: Buffer): Promise<Buffer> {
  // sharp would also decode SVG and other formats, so the signature is checked first.
  if (!hasJpegSignature(upload)) {
    throw new ApiError('invalid_image', 'That file isn’t a JPEG photo.');
  }
  // Reading the header decodes no pixels.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectDamagedFile);
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    throw new ApiError(
      'payload_too_large',
      `That photo is too large. The limit is ${MAX_IMAGE_SIDE} pixels on the long side.`,
    );
  }
  return sharp(upload)
    .autoOrient()
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectDamagedFile);
}
