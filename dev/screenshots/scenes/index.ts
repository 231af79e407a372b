import { adultDrillScenes, childDrillScenes, selfDrillScenes } from './drills';
import { firstLaunchScenes } from './first-launch';
import { recordScenes } from './records';
import { settingsScenes } from './settings';
import { soundScenes } from './sounds';
import { summaryScenes } from './summaries';

/** Longest first, which shortens a concurrent run. */
export const SCENE_GROUPS = {
  records: recordScenes,
  summaries: summaryScenes,
  'drill-child': childDrillScenes,
  'first-launch': firstLaunchScenes,
  settings: settingsScenes,
  'drill-self': selfDrillScenes,
  sounds: soundScenes,
  'drill-adult': adultDrillScenes,
};

export type GroupName = keyof typeof SCENE_GROUPS;
export const GROUP_NAMES = Object.keys(SCENE_GROUPS) as GroupName[];
