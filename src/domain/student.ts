import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

import { AUDIENCES } from './audience';
import { MODULE_IDS, type AgeGroup, type ModuleId } from './steps';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;

export interface Student {
  id: string;
  name: string;
  isSelf: boolean;
  ageGroup: AgeGroup;
  activeModuleId: ModuleId;
  notes: string;
  createdAt: number;
  archived: boolean;
}

/** Counts characters as a reader would: an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Invisible direction marks, which surround a name that is pasted from a contact card. */
const DIRECTION_MARK_PATTERN = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

function normalizeName(name: string): string {
  return name
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(/[\s\u200B]+/g, ' ')
    .trim();
}

export const studentInputSchema = z.object({
  name: z
    .string()
    .transform(normalizeName)
    .refine((name) => name !== '', 'Enter a name.')
    .refine(
      (name) => countCharacters(name) <= MAX_NAME_LENGTH,
      `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    ),
  audience: z.enum(AUDIENCES),
  activeModuleId: z.enum(MODULE_IDS),
  notes: z
    .string()
    .trim()
    .refine(
      (notes) => countCharacters(notes) <= MAX_NOTES_LENGTH,
      `Use ${MAX_NOTES_LENGTH} characters or fewer.`,
    ),
});
export type StudentInput = z.infer<typeof studentInputSchema>;

/** Characters that Unicode decomposition does not reduce to what people type for them. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ʻ: "'",
  '’': "'",
  '‘': "'",
};

/** Folds case and accents, for searching, sorting and finding duplicate names. */
export function toSearchName(name: string): string {
  return normalizeName(name)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => SEARCH_REPLACEMENTS[character] ?? character);
}

/** Drops a trailing initial: "Ava T." is "Ava" in a sentence, while "J. T." and "Mr. T." stay whole. */
export function getShortName(name: string): string {
  return name.replace(/([^.]) [^\s\d]\.$/, '$1');
}

export function getInitials(name: string): string {
  const words = name.split(' ');
  return [words[0], ...words.slice(1).slice(-1)]
    .map((word = '') => {
      const [firstSegment] = graphemeSegments(word.replace(/^["'“‘(]+/, ''));
      return firstSegment?.segment.toUpperCase() ?? '';
    })
    .join('');
}
