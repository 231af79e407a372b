import { MODULE_IDS } from '@/domain/steps';

import { readModuleContent } from '../content/module-content';
import { CONTENT_DIRECTORY } from '../content/paths';
import { formatProblem } from '../content/problem';
import { readModulePictures } from './picture-rows';
import { composeScene, loadPictureSvg } from './picture-svg';
import { rasterizeSvg } from './rasterize';

function createScene(body: string) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${body}</svg>`;
}

async function readPixel(body: string, left: number, top: number) {
  const pixels = await rasterizeSvg(composeScene(createScene(body)), 128)
    .raw()
    .toBuffer();
  const offset = (top * 128 + left) * 4;
  return [...pixels.subarray(offset, offset + 4)];
}

test('draws a glyph inside its viewport and leaves the rest transparent', async () => {
  const body = '<use href="noto:red-heart" x="64" y="64" width="64" height="64"/>';
  expect(await readPixel(body, 96, 100)).toEqual([0xf4, 0x43, 0x36, 255]);
  expect(await readPixel(body, 32, 32)).toEqual([0, 0, 0, 0]);
});

test('applies a transform to a glyph', async () => {
  const body = '<use href="noto:red-heart" width="64" height="64" transform="translate(64 0)"/>';
  expect(await readPixel(body, 96, 36)).toEqual([0xf4, 0x43, 0x36, 255]);
});

test('recolors a glyph', async () => {
  const body = '<use href="noto:red-heart" data-recolor="#F44336:#00f"/>';
  expect(await readPixel(body, 64, 72)).toEqual([0, 0, 255, 255]);
});

test('gives each copy of a glyph its own ids', () => {
  const svg = composeScene(createScene('<use href="noto:rock"/><use href="noto:rock"/>'));
  const ids = svg.match(/ id="[^"]+"/g) ?? [];
  expect(ids.length).toBeGreaterThan(0);
  expect(new Set(ids).size).toBe(ids.length);
});

test.each([
  [createScene('<text>rug</text>'), '<text> elements are not allowed'],
  [createScene('<use href="noto:rabit"/>'), 'no glyph named "rabit"'],
  [createScene('<use href="noto:red-heart" data-recolor="#123456:#000"/>'), 'names #123456'],
  [createScene('<g>'), 'tag mismatch'],
  [createScene('').replace('128 128', '64 64'), 'viewBox must be "0 0 128 128"'],
  ['<svg viewBox="0 0 128 128"/>', 'the root element must be'],
])('rejects %s', (source, expectedMessage) => {
  expect(() => composeScene(source)).toThrow(expectedMessage);
});

test.each([
  ['absent-picture.svg', 'file is missing'],
  ['../rug.svg', 'expected noto:<glyph name> or <name>.svg'],
])('rejects the picture cell %s', (picture, expectedMessage) => {
  expect(() => loadPictureSvg(picture, CONTENT_DIRECTORY)).toThrow(expectedMessage);
});

test.each(MODULE_IDS)('every word of module %s has a valid picture of its own', (moduleId) => {
  const { problems } = readModulePictures(readModuleContent(moduleId));
  expect(problems.map(formatProblem)).toEqual([]);
});
