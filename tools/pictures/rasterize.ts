import sharp, { type Sharp } from 'sharp';

/** sharp renders SVG input directly at the resized dimensions, so edges stay sharp. */
export function rasterizeSvg(svg: string, sizePixels: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePixels, sizePixels, {
    fit: 'contain',
    background: 'transparent',
  });
}
