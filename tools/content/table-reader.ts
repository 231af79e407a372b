import { existsSync, readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { type ContentProblem, createProblem, type SourceLocation } from './problem';

export interface TableRow<Column extends string> extends SourceLocation {
  values: Record<Column, string>;
}

export interface Table<Row> {
  rows: Row[];
  problems: ContentProblem[];
}

/** Undoes what a spreadsheet adds to a cell: padding, no-break spaces and curly apostrophes. */
function normalizeCell(cell: string): string {
  return cell.replace(/\s+/g, ' ').replaceAll('’', "'").trim();
}

function parseRecords(text: string) {
  const records: { line: number; cells: string[]; error?: string }[] = [];
  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    // Spreadsheets in some regions save semicolons or tabs. The header shows which.
    delimiter: /[,;\t]/.exec(text)?.[0] ?? ',',
    step: ({ data, errors, meta }) => {
      records.push({ line, cells: data.map(normalizeCell), error: errors[0]?.message });
      line += text.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
    },
  });
  return records.filter(({ cells }) => cells.some(Boolean));
}

/** Reads a UTF-8 CSV file in which every one of `columns` is required in every row. */
export function readTable<Column extends string>(
  filePath: string,
  columns: readonly Column[],
): Table<TableRow<Column>> {
  if (!existsSync(filePath)) {
    return { rows: [], problems: [createProblem({ filePath }, 'file is missing')] };
  }
  const text = new TextDecoder().decode(readFileSync(filePath)).replace(/\r\n?/g, '\n');
  const [header, ...records] = parseRecords(text);
  const headerNames = header?.cells.map((cell) => cell.toLowerCase()) ?? [];
  const columnIndexes = columns.map((column) => headerNames.indexOf(column.toLowerCase()));
  if (columnIndexes.includes(-1)) {
    const cause = `expected the header "${columns.join(',')}", found ${JSON.stringify(headerNames.join(','))}; save the table as UTF-8 CSV with the header first`;
    return { rows: [], problems: [createProblem({ filePath, line: header?.line ?? 1 }, cause)] };
  }

  const table: Table<TableRow<Column>> = { rows: [], problems: [] };
  for (const { line, cells, error } of records) {
    const entries = columns.map((column, index) => [column, cells[columnIndexes[index] ?? -1]]);
    const values = Object.fromEntries(entries) as Record<Column, string>;
    const emptyColumn = columns.find((column) => !values[column]);
    const extraCell = cells.find((cell, index) => cell && !headerNames[index]);
    const cause =
      error ??
      (emptyColumn && `column "${emptyColumn}" is empty`) ??
      (extraCell && `cell "${extraCell}" has no column; quote a field that contains a comma`);
    if (cause) table.problems.push({ filePath, line, cause });
    else table.rows.push({ filePath, line, values });
  }
  return table;
}
