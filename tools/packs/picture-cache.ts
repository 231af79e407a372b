import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { rasterizeSvg } from '../pictures/rasterize';
import { computeSha256, writeFileAtomically } from './files';

const PICTURE_SIZE_PIXELS = 768;
/** The default effort of 4 takes half as long again for files that are 5% smaller. */
const WEBP_OPTIONS = { quality: 85, effort: 2 };

/** Returns `svg` as WebP, rendering it only when the cache has no file for the same input. */
export async function renderCachedPicture(svg: string, cacheDirectory: string): Promise<Buffer> {
  const key = computeSha256(
    JSON.stringify([svg, PICTURE_SIZE_PIXELS, WEBP_OPTIONS, sharp.versions]),
  );
  const filePath = path.join(cacheDirectory, 'pictures', `${key}.webp`);
  if (existsSync(filePath)) return readFileSync(filePath);
  const data = await rasterizeSvg(svg, PICTURE_SIZE_PIXELS).webp(WEBP_OPTIONS).toBuffer();
  writeFileAtomically(filePath, data);
  return data;
}
