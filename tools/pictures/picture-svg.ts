import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Document, DOMParser, type Element, XMLSerializer } from '@xmldom/xmldom';

import { getNotoGlyph } from './noto-glyphs';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const VIEW_BOX = '0 0 128 128';
const NOTO_PREFIX = 'noto:';
const VIEWPORT_DEFAULTS = { x: '0', y: '0', width: '128', height: '128' };
/** Text would depend on installed fonts and could give the word away; images on other files. */
const FORBIDDEN_ELEMENTS = ['text', 'image'];

function parseSvg(source: string): { document: Document; root: Element } {
  const document = new DOMParser({
    onError: (_level, message) => {
      throw new Error(message);
    },
  }).parseFromString(source, 'text/xml');
  const root = document.documentElement;
  if (root?.namespaceURI !== SVG_NAMESPACE) {
    throw new Error(`the root element must be <svg xmlns="${SVG_NAMESPACE}">`);
  }
  return { document, root };
}

function wrapGlyph(body: string, viewBox: string): string {
  return `<svg xmlns="${SVG_NAMESPACE}" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="${viewBox}">${body}</svg>`;
}

function prefixIds(body: string, prefix: string): string {
  return body.replace(/(\sid="|url\(#|href="#)/g, `$1${prefix}`);
}

/** Applies "#from:#to" pairs in one pass, so that two colours can be swapped. */
function recolorGlyph(body: string, recoloring: string, glyphName: string): string {
  const colorPattern = /#[0-9a-f]{3,8}\b/gi;
  const glyphColors = new Set(body.toLowerCase().match(colorPattern));
  const replacements = new Map<string, string>();
  for (const pair of recoloring.toLowerCase().match(/\S+/g) ?? []) {
    const [from = '', to] = pair.split(':');
    if (!to) throw new Error(`data-recolor pair "${pair}" must have the form #from:#to`);
    if (!glyphColors.has(from)) {
      throw new Error(
        `data-recolor names ${from}, but "${glyphName}" has only ${[...glyphColors].join(' ')}`,
      );
    }
    replacements.set(from, to);
  }
  return body.replace(colorPattern, (color) => replacements.get(color.toLowerCase()) ?? color);
}

/** Replaces `<use href="noto:name">` with a group that holds the glyph in its own viewport. */
function inlineGlyph(document: Document, useElement: Element, idPrefix: string): void {
  const glyphName = useElement.getAttribute('href')?.slice(NOTO_PREFIX.length) ?? '';
  const { body, viewBox } = getNotoGlyph(glyphName);
  const recoloring = useElement.getAttribute('data-recolor') ?? '';
  const glyphBody = recolorGlyph(prefixIds(body, idPrefix), recoloring, glyphName);
  const viewport = document.importNode(parseSvg(wrapGlyph(glyphBody, viewBox)).root, true);
  for (const [name, defaultValue] of Object.entries(VIEWPORT_DEFAULTS)) {
    viewport.setAttribute(name, useElement.getAttribute(name) ?? defaultValue);
  }

  const group = document.createElementNS(SVG_NAMESPACE, 'g');
  for (const { name, value } of useElement.attributes) {
    const isConsumed = name in VIEWPORT_DEFAULTS || name === 'href' || name === 'data-recolor';
    if (!isConsumed) group.setAttribute(name, value);
  }
  group.appendChild(viewport);
  useElement.parentNode?.replaceChild(group, useElement);
}

/** Returns a drawing or scene as a self-contained SVG document. */
export function composeScene(source: string): string {
  const { document, root } = parseSvg(source);
  if (root.getAttribute('viewBox') !== VIEW_BOX) throw new Error(`viewBox must be "${VIEW_BOX}"`);
  for (const tagName of FORBIDDEN_ELEMENTS) {
    if (root.getElementsByTagName(tagName).length > 0) {
      throw new Error(`<${tagName}> elements are not allowed`);
    }
  }
  root.removeAttribute('width');
  root.removeAttribute('height');
  [...root.getElementsByTagName('use')]
    .filter((element) => element.getAttribute('href')?.startsWith(NOTO_PREFIX))
    .forEach((element, index) => inlineGlyph(document, element, `glyph${index}-`));
  return new XMLSerializer().serializeToString(root);
}

/** Resolves a `picture` cell, "noto:<glyph name>" or "<name>.svg", to an SVG document. */
export function loadPictureSvg(picture: string, contentDirectory: string): string {
  if (picture.startsWith(NOTO_PREFIX)) {
    const { body, viewBox } = getNotoGlyph(picture.slice(NOTO_PREFIX.length));
    return wrapGlyph(body, viewBox);
  }
  if (!/^[\w-]+\.svg$/.test(picture)) throw new Error('expected noto:<glyph name> or <name>.svg');
  const filePath = path.join(contentDirectory, 'pictures', picture);
  if (!existsSync(filePath)) throw new Error('file is missing from the pictures directory');
  return composeScene(new TextDecoder().decode(readFileSync(filePath)));
}
