import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { parseTableSelection, runCommand } from './content/command-line';
import { getWordTablePath } from './content/module-content';
import { CONTENT_DIRECTORY, DIST_DIRECTORY } from './content/paths';
import { formatLocation, formatProblem } from './content/problem';
import { shuffleWithSeed } from './content/seeded-shuffle';
import {
  DETAIL_LAYOUT,
  OVERVIEW_LAYOUT,
  renderContactSheet,
  type SheetCell,
  type SheetLayout,
} from './pictures/contact-sheet';
import { type PictureRow, readPictureRows } from './pictures/picture-rows';

const OUTPUT_DIRECTORY = path.join(DIST_DIRECTORY, 'contact-sheets');

async function writeOutput(fileName: string, data: Buffer | string): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(filePath, data);
  console.log(filePath);
}

async function writeSheets(name: string, cells: SheetCell[], layout: SheetLayout): Promise<void> {
  const cellCount = layout.columnCount * layout.rowCount;
  for (let startIndex = 0; startIndex < cells.length; startIndex += cellCount) {
    const sheet = await renderContactSheet(cells.slice(startIndex, startIndex + cellCount), layout);
    await writeOutput(`${name}-${startIndex / cellCount + 1}.png`, sheet);
  }
}

function createLabelledCells(rows: PictureRow[]): SheetCell[] {
  return rows.map(({ word, svg }) => ({ label: word, svg }));
}

async function writeBlindSheets(rows: PictureRow[], count: number, seed: string): Promise<void> {
  if (!Number.isInteger(count) || count < 1) throw new Error('--blind must be a positive integer');
  const drawnRows = rows.filter((row) => row.svg);
  const sample = shuffleWithSeed(drawnRows, seed).slice(0, count);
  const cells = sample.map(({ moduleId, position, svg }, index) => ({
    label: `${index + 1}. ${moduleId} ${position}`,
    svg,
  }));
  await writeSheets('blind', cells, OVERVIEW_LAYOUT);
  const answers = sample.map((row, index) => `${index + 1}. ${row.word} (${row.picture})\n`);
  await writeOutput('blind-key.txt', answers.join(''));
}

runCommand(async () => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      words: { type: 'string' },
      blind: { type: 'string' },
      seed: { type: 'string', default: '1' },
    },
  });
  const { moduleIds, positions } = parseTableSelection(positionals);
  const tables = moduleIds.flatMap((moduleId) =>
    positions.map((position) => ({
      name: `${moduleId}-${position}`,
      filePath: getWordTablePath(moduleId, position),
      ...readPictureRows(moduleId, position, CONTENT_DIRECTORY),
    })),
  );
  for (const table of tables) {
    if (table.rows.length === 0) console.warn(`${formatLocation(table)}: no readable rows`);
    for (const problem of table.problems) console.warn(formatProblem(problem));
  }
  const rows = tables.flatMap((table) => table.rows);

  if (options.blind !== undefined) {
    await writeBlindSheets(rows, Number(options.blind), options.seed);
  } else if (options.words !== undefined) {
    const selectedRows = options.words.split(',').flatMap((word) => {
      const matchingRows = rows.filter((row) => row.word === word);
      if (matchingRows.length === 0) console.warn(`--words: "${word}" is in no selected table`);
      return matchingRows;
    });
    const name = [...positionals, 'words'].join('-');
    await writeSheets(name, createLabelledCells(selectedRows), DETAIL_LAYOUT);
  } else {
    for (const table of tables) {
      await writeSheets(table.name, createLabelledCells(table.rows), OVERVIEW_LAYOUT);
    }
  }
});
