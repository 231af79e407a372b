import { MODULE_IDS } from '@/domain/steps';

import { PLACEMENTS } from './placement';

describe('PLACEMENTS', () => {
  it('has two variants for R and one each for S and L', () => {
    const shapeIds = MODULE_IDS.map((id) => PLACEMENTS[id].variants.map(({ shapeId }) => shapeId));
    expect(shapeIds).toEqual([['rBunched', 'rTipUp'], ['s'], ['l']]);
  });

  it.each(MODULE_IDS)('limits the %s cue to 55 characters', (moduleId) => {
    expect(PLACEMENTS[moduleId].cue.length).toBeLessThanOrEqual(55);
  });

  it.each(MODULE_IDS)('has three tips of at most 45 characters per %s variant', (moduleId) => {
    for (const { tips } of PLACEMENTS[moduleId].variants) {
      expect(tips).toHaveLength(3);
      expect(tips.filter((tip) => tip.length > 45)).toEqual([]);
    }
  });
});
