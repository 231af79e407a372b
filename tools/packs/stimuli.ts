import type { Stimulus } from '@/domain/pack';
import { AGE_GROUPS, type AgeGroup, type ModuleId } from '@/domain/steps';

import {
  getErrorClipPath,
  getIsolationText,
  getModelClipPath,
  ISOLATION_CLIP_PATH,
} from '../content/clips';
import type { DiscriminationRow } from '../content/discrimination-table';
import type { ModuleContent } from '../content/module-content';
import { UTTERANCE_KINDS, type UtteranceKind } from '../content/utterance-rules';
import { WORD_POSITIONS } from '../content/word-rules';
import type { WordRow } from '../content/word-table';
import { orderDiscrimination } from './discrimination-order';
import { orderBombardment, orderUtterances, orderWords } from './drill-order';
import { getAudioPath, getImagePath } from './media-paths';

const NON_DISCRIMINATION_FIELDS = { isErrorVariant: false, ageGroup: null, pairId: null };

/** Ids hold the word and never its row or order, so they survive edits to other rows. */
function createWordStimulus(
  moduleId: ModuleId,
  level: Stimulus['level'],
  row: WordRow,
  order: number,
): Stimulus {
  const { word, phrase } = row;
  return {
    id: `${moduleId}-${level}-${word.text}`,
    moduleId,
    level,
    position: level === 'bombard' || level === 'discrim' ? 'none' : row.position,
    syllables: word.syllableCount,
    // The phrase is in lower case except for names, so it gives "Santa" its capital.
    text: phrase.text.slice(phrase.targetWordOffset, phrase.targetWordOffset + word.text.length),
    imagePath: getImagePath(row.picture),
    audioPath: getAudioPath(getModelClipPath('word', row)),
    contextVowel: word.vowelContext,
    order,
    targetStartIndex: word.targetStartIndex,
    targetEndIndex: word.targetEndIndex,
    ...NON_DISCRIMINATION_FIELDS,
  };
}

function createUtteranceStimulus(
  moduleId: ModuleId,
  kind: UtteranceKind,
  row: WordRow,
  order: number,
): Stimulus {
  const { text, targetWordOffset } = row[kind];
  return {
    ...createWordStimulus(moduleId, kind, row, order),
    syllables: null,
    text,
    audioPath: getAudioPath(getModelClipPath(kind, row)),
    targetStartIndex: targetWordOffset + row.word.targetStartIndex,
    targetEndIndex: targetWordOffset + row.word.targetEndIndex,
  };
}

function createDiscriminationStimuli(
  moduleId: ModuleId,
  ageGroup: AgeGroup,
  rows: DiscriminationRow[],
): Stimulus[] {
  const pairs = rows.filter((row) => row.ageGroup === ageGroup);
  return orderDiscrimination(pairs, `${moduleId}-${ageGroup}`).map(
    ({ pair, isErrorVariant }, order) => {
      const stimulus = createWordStimulus(moduleId, 'discrim', pair.wordRow, order);
      const pairId = `${stimulus.id}-${ageGroup}`;
      return {
        ...stimulus,
        id: `${pairId}-${isErrorVariant ? 'error' : 'correct'}`,
        audioPath: isErrorVariant ? getAudioPath(getErrorClipPath(pair)) : stimulus.audioPath,
        isErrorVariant,
        ageGroup,
        pairId,
      };
    },
  );
}

function createIsolationStimulus(moduleId: ModuleId, picture: string): Stimulus {
  const text = getIsolationText(moduleId);
  return {
    id: `${moduleId}-isolation`,
    moduleId,
    level: 'isolation',
    position: 'none',
    syllables: null,
    text,
    imagePath: getImagePath(picture),
    audioPath: getAudioPath(ISOLATION_CLIP_PATH),
    contextVowel: null,
    order: 0,
    targetStartIndex: 0,
    targetEndIndex: text.length,
    ...NON_DISCRIMINATION_FIELDS,
  };
}

/** Returns every stimulus of a module, step by step and in drill order. */
export function createStimuli(content: ModuleContent, isolationPicture: string): Stimulus[] {
  const { moduleId, wordRows, discriminationRows } = content;
  return [
    ...orderBombardment(wordRows).map((row, order) =>
      createWordStimulus(moduleId, 'bombard', row, order),
    ),
    ...AGE_GROUPS.flatMap((ageGroup) =>
      createDiscriminationStimuli(moduleId, ageGroup, discriminationRows),
    ),
    createIsolationStimulus(moduleId, isolationPicture),
    ...WORD_POSITIONS.flatMap((position) =>
      orderWords(wordRows, position).map((row, order) =>
        createWordStimulus(moduleId, 'word', row, order),
      ),
    ),
    ...UTTERANCE_KINDS.flatMap((kind) =>
      orderUtterances(wordRows).map((row, order) =>
        createUtteranceStimulus(moduleId, kind, row, order),
      ),
    ),
  ];
}
