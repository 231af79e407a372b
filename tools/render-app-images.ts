import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { COLORS } from '@/constants/theme';

import { PROJECT_DIRECTORY } from './content/paths';
import { getNotoGlyph } from './pictures/noto-glyphs';
import { rasterizeSvg } from './pictures/rasterize';

const LOGO_PATH = path.join(PROJECT_DIRECTORY, 'assets/logo.svg');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/images');

const ICON_SIZE_PIXELS = 1024;
const FINCH_SIZE_PIXELS = 512;
const ICON_LOGO_PERCENT = 76;
/** Android launchers crop an adaptive icon to a central circle of 61% of its width. */
const ADAPTIVE_LOGO_PERCENT = 56;
/** The logo's eye and wing fills, which become transparent in the monochrome icon. */
const CUTOUT_COLORS = ['#171717', '#166534'];

/** Noto glyph names, which are also the output file names, with their sizes in pixels. */
const GLYPH_SIZES = {
  star: 192,
  'thumbs-up': 192,
  'thumbs-down': 192,
  rabbit: 384,
  sun: 384,
  lion: 384,
};

const ICON_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${COLORS.light['hero-end']}"/>
    <stop offset="1" stop-color="${COLORS.light['hero-start']}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

function createSvg(body: string, viewBox = '0 0 100 100'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;
}

function centerLogo(logoSvg: string, sizePercent: number): string {
  const offset = (100 - sizePercent) / 2;
  const bounds = `x="${offset}" y="${offset}" width="${sizePercent}" height="${sizePercent}"`;
  return logoSvg.replace('<svg ', `<svg ${bounds} `);
}

/** Android tints a monochrome icon and reads only its alpha channel. */
function createSilhouette(logoSvg: string): string {
  const maskBody = logoSvg.replace(/#[0-9a-f]{6}/gi, (color) =>
    CUTOUT_COLORS.includes(color) ? 'black' : 'white',
  );
  return `<mask id="logo">${maskBody}</mask><rect width="100" height="100" mask="url(#logo)"/>`;
}

async function renderIcons(logoSvg: string): Promise<void> {
  const iconSvg = createSvg(ICON_BACKGROUND + centerLogo(logoSvg, ICON_LOGO_PERCENT));
  const adaptiveLogo = centerLogo(logoSvg, ADAPTIVE_LOGO_PERCENT);
  const icons = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': rasterizeSvg(iconSvg, ICON_SIZE_PIXELS).removeAlpha(),
    'adaptive-icon.png': rasterizeSvg(createSvg(adaptiveLogo), ICON_SIZE_PIXELS),
    'adaptive-icon-monochrome.png': rasterizeSvg(
      createSvg(createSilhouette(adaptiveLogo)),
      ICON_SIZE_PIXELS,
    ),
    'splash-icon.png': rasterizeSvg(logoSvg, ICON_SIZE_PIXELS),
  };
  for (const [fileName, image] of Object.entries(icons)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

async function renderWebp(name: string, svg: string, sizePixels: number): Promise<void> {
  await rasterizeSvg(svg, sizePixels)
    .webp({ quality: 90, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.webp`));
}

async function renderAppImages(): Promise<void> {
  const logoSvg = await readFile(LOGO_PATH, 'utf8');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await renderIcons(logoSvg);
  await renderWebp('finch', logoSvg, FINCH_SIZE_PIXELS);
  for (const [name, sizePixels] of Object.entries(GLYPH_SIZES)) {
    const { body, viewBox } = getNotoGlyph(name);
    await renderWebp(name, createSvg(body, viewBox), sizePixels);
  }
  console.log(`Rendered the app images to ${OUTPUT_DIRECTORY}`);
}

renderAppImages().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
