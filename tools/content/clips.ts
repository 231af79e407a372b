import type { PromptId } from '@/domain/pack';
import type { AgeGroup, ModuleId } from '@/domain/steps';

import type { DiscriminationRow } from './discrimination-table';
import type { SpokenWord } from './lexicon';
import { type ModuleContent, readModuleContent } from './module-content';
import { UTTERANCE_KINDS, type UtteranceKind } from './utterance-rules';
import type { WordPosition } from './word-rules';
import type { WordRow } from './word-table';

export const ISOLATION_CLIP_PATH = 'isolation.mp3';

export interface Clip {
  /** Relative to content/<moduleId>/audio/. */
  relativePath: string;
  kind: 'word' | 'phrase' | 'sentence' | 'error' | 'isolation' | 'prompt';
  /** For an error clip, the correct spelling. A prompt's text may contain "{sound}". */
  text: string;
  /** Null except for an error clip. */
  ageGroup: AgeGroup | null;
  /** Null for the isolated sound and prompts. */
  position: WordPosition | null;
  /** Every word of `text` in order, except "{sound}". An error clip has the error's phonemes. */
  words: SpokenWord[];
  /** Index in `words`; null for a prompt. */
  targetWordIndex: number | null;
  /** Index in that word's phonemes of the target sound or its substitute; null for a prompt. */
  targetPhonemeIndex: number | null;
}

export function getIsolationText(moduleId: ModuleId): string {
  return moduleId.toLowerCase().repeat(3);
}

export function getModelClipPath(kind: 'word' | UtteranceKind, row: WordRow): string {
  return `${kind}/${row.word.text}.mp3`;
}

export function getErrorClipPath({ ageGroup, wordRow }: DiscriminationRow): string {
  return `error/${ageGroup}/${wordRow.word.text}.mp3`;
}

export function getPromptClipPath(promptId: PromptId): string {
  return `prompts/${promptId.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}.mp3`;
}

/** An error may merge the target with the vowel before it, as "AH0 L" becomes "OW0". */
function findSubstituteIndex({ wordRow: { word }, errorPhonemes }: DiscriminationRow): number {
  const removedCount = Math.max(0, word.phonemes.length - errorPhonemes.length);
  return Math.max(0, word.targetPhonemeIndex - removedCount);
}

function listModelClips(row: WordRow): Clip[] {
  const { text, phonemes, targetPhonemeIndex } = row.word;
  const shared = { ageGroup: null, position: row.position, targetPhonemeIndex };
  return [
    {
      ...shared,
      relativePath: getModelClipPath('word', row),
      kind: 'word',
      text,
      words: [{ text, phonemes }],
      targetWordIndex: 0,
    },
    ...UTTERANCE_KINDS.map((kind) => ({
      ...shared,
      relativePath: getModelClipPath(kind, row),
      kind,
      text: row[kind].text,
      words: row[kind].words,
      targetWordIndex: row[kind].targetWordIndex,
    })),
  ];
}

export function listContentClips(content: ModuleContent): Clip[] {
  const isolationText = getIsolationText(content.moduleId);
  return [
    {
      relativePath: ISOLATION_CLIP_PATH,
      kind: 'isolation',
      text: isolationText,
      ageGroup: null,
      position: null,
      words: [{ text: isolationText, phonemes: [content.moduleId] }],
      targetWordIndex: 0,
      targetPhonemeIndex: 0,
    },
    ...content.wordRows.flatMap(listModelClips),
    ...content.discriminationRows.map(
      (row): Clip => ({
        relativePath: getErrorClipPath(row),
        kind: 'error',
        text: row.wordRow.word.text,
        ageGroup: row.ageGroup,
        position: row.wordRow.position,
        words: [{ text: row.wordRow.word.text, phonemes: row.errorPhonemes }],
        targetWordIndex: 0,
        targetPhonemeIndex: findSubstituteIndex(row),
      }),
    ),
    ...content.promptRows.map(
      ({ id, text, words }): Clip => ({
        relativePath: getPromptClipPath(id),
        kind: 'prompt',
        text,
        ageGroup: null,
        position: null,
        words,
        targetWordIndex: null,
        targetPhonemeIndex: null,
      }),
    ),
  ];
}

/** Lists the clips of every valid row. `npm run check:content` reports the other rows. */
export function listClips(moduleId: ModuleId, contentDirectory?: string): Clip[] {
  return listContentClips(readModuleContent(moduleId, contentDirectory));
}
