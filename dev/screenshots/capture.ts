import { mkdir, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pMap from 'p-map';

import { DIST_DIRECTORY } from '../../tools/content/paths';
import { withApp, withEnvironment, type Environment } from '../driver/environment';
import { writeOverviewSheets } from './overview-sheets';
import { visitScenes, type SceneVisitor } from './scene';
import { SCENE_GROUPS, type GroupName } from './scenes';
import type { VariantName } from './variants';

const OUTPUT_DIRECTORY = path.join(DIST_DIRECTORY, 'screenshots');

async function captureGroup(
  environment: Environment,
  groupName: GroupName,
  variantNames: VariantName[],
): Promise<void> {
  const images: { variantName: VariantName; imagePath: string }[] = [];
  const writeImage: SceneVisitor = async ({ name, variantName, cdpSession }) => {
    const { data } = await cdpSession.send('Page.captureScreenshot', { optimizeForSpeed: true });
    const imagePath = path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`);
    await writeFile(imagePath, data, 'base64');
    images.push({ variantName, imagePath });
  };

  const group = SCENE_GROUPS[groupName];
  const failurePath = path.join(OUTPUT_DIRECTORY, `failure-${groupName}.png`);
  await rm(failurePath, { force: true });
  await withApp(environment, group, async ({ page }) => {
    try {
      await visitScenes(page, group, () => variantNames, writeImage);
      console.log(`${groupName}: ${images.length} images`);
    } catch (error) {
      console.error(`${groupName}: failed at the screen in ${failurePath}\n`, error);
      process.exitCode = 1;
      await page.screenshot({ path: failurePath });
    }
  });

  for (const variantName of variantNames) {
    await writeOverviewSheets(
      images.filter((image) => image.variantName === variantName).map((image) => image.imagePath),
      variantName,
      { directory: path.join(OUTPUT_DIRECTORY, 'sheets', variantName), sheetPrefix: groupName },
    );
  }
}

/** A group that fails sets the exit code and does not stop the others. */
export async function captureScreenshots(
  previewDirectory: string,
  groupNames: GroupName[],
  variantNames: VariantName[],
): Promise<void> {
  for (const name of variantNames) {
    await mkdir(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  }
  await withEnvironment(previewDirectory, (environment) =>
    pMap(groupNames, (groupName) => captureGroup(environment, groupName, variantNames), {
      concurrency: availableParallelism(),
      stopOnError: false,
    }),
  );
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}, and overviews in its sheets/ directory.`);
}
