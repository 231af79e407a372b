import sharp from 'sharp';

import { rasterizeSvg } from './rasterize';

export interface SheetCell {
  label: string;
  /** Absent for a picture that could not be loaded; its cell is tinted red. */
  svg?: string;
}

export interface SheetLayout {
  columnCount: number;
  rowCount: number;
  pictureSize: number;
}

export const OVERVIEW_LAYOUT: SheetLayout = { columnCount: 8, rowCount: 5, pictureSize: 176 };
export const DETAIL_LAYOUT: SheetLayout = { columnCount: 4, rowCount: 3, pictureSize: 360 };

const PADDING = 10;
const LABEL_HEIGHT = 30;

/** Renders at most one sheet of `cells` as a PNG. */
export async function renderContactSheet(cells: SheetCell[], layout: SheetLayout): Promise<Buffer> {
  const { columnCount, pictureSize } = layout;
  const cellWidth = pictureSize + 2 * PADDING;
  const cellHeight = cellWidth + LABEL_HEIGHT;
  const placedCells = cells.map((cell, index) => ({
    ...cell,
    left: (index % columnCount) * cellWidth,
    top: Math.floor(index / columnCount) * cellHeight,
  }));

  const frames = placedCells.map(
    ({ label, svg, left, top }) =>
      `<rect x="${left}" y="${top}" width="${cellWidth}" height="${cellHeight}" fill="${svg ? '#fff' : '#fdd'}" stroke="#bbb"/>` +
      `<text x="${left + cellWidth / 2}" y="${top + cellHeight - PADDING}" text-anchor="middle" font-family="sans-serif" font-size="20">${label.replace(/[<&]/g, '?')}</text>`,
  );
  const width = Math.min(cells.length, columnCount) * cellWidth;
  const height = Math.ceil(cells.length / columnCount) * cellHeight;
  const grid = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${frames.join('')}</svg>`;

  const overlays = await Promise.all(
    placedCells.map(async ({ svg, left, top }) => {
      if (!svg) return [];
      const input = await rasterizeSvg(svg, pictureSize).png().toBuffer();
      return [{ input, left: left + PADDING, top: top + PADDING }];
    }),
  );
  return sharp(Buffer.from(grid)).composite(overlays.flat()).png().toBuffer();
}
