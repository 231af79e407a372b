import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { VARIANTS, type VariantName } from './variants';

const COLUMN_COUNT = 4;
const ROW_COUNT = 2;
const MAX_IMAGE_WIDTH = 480;
const GAP = 16;
const LABEL_HEIGHT = 28;

function renderLabel(text: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text y="20" font-family="sans-serif" font-size="16" fill="white">${text}</text>
    </svg>`,
  );
}

async function writeSheet(imagePaths: string[], variantName: VariantName, sheetPath: string) {
  const { viewport } = VARIANTS[variantName];
  const width = Math.min(viewport.width, MAX_IMAGE_WIDTH);
  const cellWidth = width + GAP;
  const cellHeight = Math.ceil((viewport.height * width) / viewport.width) + LABEL_HEIGHT + GAP;
  const layers = await Promise.all(
    imagePaths.map(async (imagePath, index) => {
      const left = GAP + (index % COLUMN_COUNT) * cellWidth;
      const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
      return [
        { input: renderLabel(path.basename(imagePath, '.png'), width), left, top },
        { input: await sharp(imagePath).resize(width).toBuffer(), left, top: top + LABEL_HEIGHT },
      ];
    }),
  );
  const size = {
    width: GAP + COLUMN_COUNT * cellWidth,
    height: Math.ceil(imagePaths.length / COLUMN_COUNT) * cellHeight,
  };
  await sharp({ create: { ...size, channels: 3, background: 'slategray' } })
    .composite(layers.flat())
    .toFile(sheetPath);
}

/** Replaces `<sheetPrefix>-<number>.png` in `directory` with labeled grids of `imagePaths`. */
export async function writeOverviewSheets(
  imagePaths: string[],
  variantName: VariantName,
  { directory, sheetPrefix }: { directory: string; sheetPrefix: string },
): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    if (fileName.startsWith(`${sheetPrefix}-`)) await rm(path.join(directory, fileName));
  }
  const imagesPerSheet = COLUMN_COUNT * ROW_COUNT;
  for (let index = 0; index * imagesPerSheet < imagePaths.length; index += 1) {
    await writeSheet(
      imagePaths.slice(index * imagesPerSheet, (index + 1) * imagesPerSheet),
      variantName,
      path.join(directory, `${sheetPrefix}-${index + 1}.png`),
    );
  }
}
