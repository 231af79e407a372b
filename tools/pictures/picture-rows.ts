import type { ModuleId } from '@/domain/steps';

import { getSettingsPath, getWordTablePath, type ModuleContent } from '../content/module-content';
import {
  type ContentProblem,
  createProblem,
  findRepeatedRows,
  type SourceLocation,
} from '../content/problem';
import { readTable } from '../content/table-reader';
import { removeBrackets, WORD_POSITIONS, type WordPosition } from '../content/word-rules';
import { loadPictureSvg } from './picture-svg';

export interface PictureRow extends SourceLocation {
  moduleId: ModuleId;
  position: WordPosition;
  word: string;
  picture: string;
  /** Absent when the picture has a problem. */
  svg?: string;
}

function resolvePicture(picture: string, location: SourceLocation, contentDirectory: string) {
  try {
    return { svg: loadPictureSvg(picture, contentDirectory), problems: [] };
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    return { problems: [createProblem(location, `picture "${picture}": ${message}`)] };
  }
}

/** Loads the picture of every row of a word table, including rows whose text breaks a rule. */
export function readPictureRows(
  moduleId: ModuleId,
  position: WordPosition,
  contentDirectory: string,
): { rows: PictureRow[]; problems: ContentProblem[] } {
  const filePath = getWordTablePath(moduleId, position, contentDirectory);
  const problems: ContentProblem[] = [];
  const rows = readTable(filePath, ['word', 'picture']).rows.map(({ line, values }) => {
    const { word, picture } = values;
    const { svg, ...result } = resolvePicture(picture, { filePath, line }, contentDirectory);
    problems.push(...result.problems);
    return { filePath, line, moduleId, position, word: removeBrackets(word), picture, svg };
  });
  problems.push(
    ...findRepeatedRows(
      rows,
      (row) => row.svg ?? row.picture,
      (row, firstRow) =>
        `picture "${row.picture}" is the same as that of "${firstRow.word}" on line ${firstRow.line}`,
    ),
  );
  return { rows, problems };
}

/** Loads every picture of a module, keyed by its `picture` cell. */
export function readModulePictures({ moduleId, contentDirectory, settings }: ModuleContent) {
  const svgByPicture = new Map<string, string>();
  const problems: ContentProblem[] = [];
  for (const position of WORD_POSITIONS) {
    const table = readPictureRows(moduleId, position, contentDirectory);
    problems.push(...table.problems);
    for (const { picture, svg } of table.rows) if (svg) svgByPicture.set(picture, svg);
  }
  if (settings) {
    const location = { filePath: getSettingsPath(moduleId, contentDirectory) };
    const result = resolvePicture(settings.picture, location, contentDirectory);
    problems.push(...result.problems);
    if (result.svg) svgByPicture.set(settings.picture, result.svg);
  }
  return { svgByPicture, problems };
}
