import sharp from 'sharp';

/** Renders SVG elements to a JPEG, softened slightly as a lens would. */
export function renderSvg(
  size: { width: number; height: number },
  elements: string[],
): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg)).blur(1).jpeg({ quality: 88 }).toBuffer();
}
