import sharp from 'sharp';
import type { Affine } from './geometry';

const WORKING_SIDE = 1024;
/** In source pixels. */
const MAX_SAMPLE_SPACING = 2.5;

/** Interleaved RGB, 0 to 255. */
export interface Raster<Data = Uint8Array | Float32Array> {
  width: number;
  height: number;
  data: Data;
}

/** Decodes a JPEG upright, with a long side of at most 1024 px. */
export async function decodePhoto(jpeg: Uint8Array): Promise<Raster> {
  const { data, info } = await sharp(jpeg)
    .autoOrient()
    .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/**
 * Resamples `source` to a square of `size` pixels. `transform` maps output to source coordinates.
 * Each output pixel averages a grid of bilinear samples, which limits aliasing. Pixels
 * outside the source are black.
 */
export function warpRaster(source: Raster, transform: Affine, size: number): Raster<Float32Array> {
  const { width, height, data } = source;
  const { origin, xAxis, yAxis } = transform;
  const scale = Math.max(Math.hypot(xAxis.x, xAxis.y), Math.hypot(yAxis.x, yAxis.y));
  const sampleCount = Math.ceil(scale / MAX_SAMPLE_SPACING);
  const step = 1 / sampleCount;
  const output = new Float32Array(size * size * 3);

  for (let v = step / 2; v < size; v += step) {
    for (let u = step / 2; u < size; u += step) {
      const x = origin.x + u * xAxis.x + v * yAxis.x - 0.5;
      const y = origin.y + u * xAxis.y + v * yAxis.y - 0.5;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;

      // `| 0` floors to a 32-bit integer, which keeps the index arithmetic out of floating point.
      const rightShare = x - (x | 0);
      const lowerShare = y - (y | 0);
      const sourceOffset = ((y | 0) * width + (x | 0)) * 3;
      const outputOffset = ((v | 0) * size + (u | 0)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const upper = sourceOffset + channel;
        const lower = upper + width * 3;
        const value = interpolateValue(
          interpolateValue(data[upper] ?? 0, data[upper + 3] ?? 0, rightShare),
          interpolateValue(data[lower] ?? 0, data[lower + 3] ?? 0, rightShare),
          lowerShare,
        );
        output[outputOffset + channel] =
          (output[outputOffset + channel] ?? 0) + value * step * step;
      }
    }
  }
  return { width: size, height: size, data: output };
}

/** Maps 0 to `min` and 255 to `max`, in place. */
export function normalizeValues(values: Float32Array, min: number, max: number): Float32Array {
  for (let index = 0; index < values.length; index++) {
    values[index] = interpolateValue(min, max, (values[index] ?? 0) / 255);
  }
  return values;
}

/** Scales the whole of `source` to a square, without keeping its aspect ratio. */
export function stretchRaster(source: Raster, size: number): Raster<Float32Array> {
  const transform = {
    origin: { x: 0.5, y: 0.5 },
    xAxis: { x: (source.width - 1) / size, y: 0 },
    yAxis: { x: 0, y: (source.height - 1) / size },
  };
  return warpRaster(source, transform, size);
}

export type Rgb = readonly [red: number, green: number, blue: number];

export function getPixel({ data }: Raster, index: number): Rgb {
  return [data[index * 3] ?? 0, data[index * 3 + 1] ?? 0, data[index * 3 + 2] ?? 0];
}

/** Rec. 601 luma, one value a pixel. */
export function getLuminance({ width, height, data }: Raster): Float32Array {
  const luminance = new Float32Array(width * height);
  for (let index = 0; index < luminance.length; index++) {
    const offset = index * 3;
    luminance[index] =
      0.299 * (data[offset] ?? 0) +
      0.587 * (data[offset + 1] ?? 0) +
      0.114 * (data[offset + 2] ?? 0);
  }
  return luminance;
}

/** Gaussian blur of a square single-channel plane, with clamped edges. */
export function blurPlane(plane: Float32Array, size: number, sigma: number): Float32Array {
  const radius = Math.ceil(sigma * 2.5);
  const kernel = Float32Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
  );
  const kernelSum = kernel.reduce((sum, value) => sum + value, 0);

  function blurRowsAndTranspose(input: Float32Array): Float32Array {
    const output = new Float32Array(input.length);
    for (let y = 0; y < size; y++) {
      for (let x = 0; x < size; x++) {
        let sum = 0;
        for (let tap = -radius; tap <= radius; tap++) {
          const column = Math.min(size - 1, Math.max(0, x + tap));
          sum += (input[y * size + column] ?? 0) * (kernel[tap + radius] ?? 0);
        }
        output[x * size + y] = sum / kernelSum;
      }
    }
    return output;
  }

  return blurRowsAndTranspose(blurRowsAndTranspose(plane));
}
