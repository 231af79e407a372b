import type { ModuleId } from '@/domain/steps';

import type { MouthShapeId } from './mouth-shapes';

export interface PlacementVariant {
  shapeId: MouthShapeId;
  name: string;
  /** Three tips of at most 45 characters, addressed to the learner. */
  tips: string[];
}

export interface Placement {
  /** One line of at most 55 characters, for an adult's drill card. */
  cue: string;
  variants: PlacementVariant[];
}

export const PLACEMENTS: Record<ModuleId, Placement> = {
  R: {
    cue: 'Tongue up and back, sides against your back teeth.',
    variants: [
      {
        shapeId: 'rBunched',
        name: 'Bunched',
        tips: [
          'Pull your tongue back and up into a hill.',
          'Press its sides on your top back teeth.',
          'Round your lips only a little, and growl.',
        ],
      },
      {
        shapeId: 'rTipUp',
        name: 'Tip up',
        tips: [
          'Curl the tip of your tongue up and back.',
          'Don’t let it touch the roof of your mouth.',
          'Round your lips only a little, and growl.',
        ],
      },
    ],
  },
  S: {
    cue: 'Tongue behind your teeth, air down the middle.',
    variants: [
      {
        shapeId: 's',
        name: 'Behind the teeth',
        tips: [
          'Smile a little, teeth almost closed.',
          'Keep your tongue behind your teeth.',
          'Blow a thin stream of air down the middle.',
        ],
      },
    ],
  },
  L: {
    cue: 'Tongue tip up, just behind your top teeth.',
    variants: [
      {
        shapeId: 'l',
        name: 'Tip on the ridge',
        tips: [
          'Find the ridge behind your top teeth.',
          'Hold the tip of your tongue on it.',
          'Relax your lips and turn your voice on.',
        ],
      },
    ],
  },
};
