import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readTable } from './table-reader';

const directory = mkdtempSync(path.join(tmpdir(), 'table-reader-'));
const filePath = path.join(directory, 'table.csv');

function readText(text: string | Buffer) {
  writeFileSync(filePath, text);
  return readTable(filePath, ['word', 'phrase']);
}

afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  ['a plain file', "word,phrase\nrug,Mom's rug\n"],
  ['a BOM and CRLF', "\uFEFFword,phrase\r\nrug,Mom's rug\r\n"],
  ['CR line endings', "word,phrase\rrug,Mom's rug\r"],
  ['semicolons', "word;phrase\nrug;Mom's rug\n"],
  ['tabs', "word\tphrase\nrug\tMom's rug\n"],
  ['quoted cells', '"word","phrase"\n"rug","Mom\'s rug"'],
  ['empty rows', "\n,\nword,phrase\n,\nrug,Mom's rug\n\n,\n"],
  ['empty columns', ",word,phrase,,\n,rug,Mom's rug,,\n"],
  ['padding and a curly apostrophe', 'word , phrase\n rug ,Mom’s\u00A0rug \n'],
  ['reordered, capitalized and extra columns', "Phrase,Notes,WORD\nMom's rug,easy,rug\n"],
])('reads %s', (_name, text) => {
  expect(readText(text)).toMatchObject({
    rows: [{ values: { word: 'rug', phrase: "Mom's rug" } }],
    problems: [],
  });
});

test('numbers lines across empty rows and multi-line cells', () => {
  const { rows } = readText('word,phrase\r\n\r\nrug,"a\r\nrug"\r\nrat,a rat\r\n');
  expect(rows.map((row) => row.line)).toEqual([3, 5]);
});

test.each([
  ['a missing column', 'word\nrug\n', 1, 'expected the header "word,phrase"'],
  ['an empty file', '', 1, 'expected the header'],
  ['an empty cell', 'word,phrase\nrug,\n', 2, 'column "phrase" is empty'],
  ['an unquoted comma', 'word,phrase\nrug,oh, a rug\n', 2, 'quote a field'],
  ['an unclosed quote', 'word,phrase\nrat,a rat\nrug,"a rug\n', 3, 'Quoted field unterminated'],
])('reports %s by file and line', (_name, text, line, expectedCause) => {
  expect(readText(text).problems).toEqual([
    { filePath, line, cause: expect.stringContaining(expectedCause) },
  ]);
});

test('reports a missing file', () => {
  const { problems } = readTable(path.join(directory, 'absent.csv'), ['word']);
  expect(problems).toMatchObject([{ cause: 'file is missing' }]);
});
