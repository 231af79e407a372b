import { runCommand } from '../../tools/content/command-line';
import { buildApp } from '../driver/environment';
import { captureScreenshots } from './capture';
import { GROUP_NAMES } from './scenes';
import { VARIANT_NAMES } from './variants';

// Usage: npm run screenshots -- [group...] [variant...]
// An argument selects each name that contains it: `drill dark` is every drill in dark mode.
const filters = process.argv.slice(2);

function filterNames<Name extends string>(names: Name[]): Name[] {
  const matches = names.filter((name) => filters.some((filter) => name.includes(filter)));
  return matches.length > 0 ? matches : names;
}

runCommand(async () => {
  const knownNames = [...GROUP_NAMES, ...VARIANT_NAMES];
  const unknownFilter = filters.find((filter) => !knownNames.some((name) => name.includes(filter)));
  if (unknownFilter !== undefined) {
    throw new Error(`Argument "${unknownFilter}" matches none of ${knownNames.join(', ')}`);
  }
  await captureScreenshots(await buildApp(), filterNames(GROUP_NAMES), filterNames(VARIANT_NAMES));
});
