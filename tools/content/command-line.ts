import { MODULE_IDS, type ModuleId } from '@/domain/steps';

import { WORD_POSITIONS, type WordPosition } from './word-rules';

/** Selects the named `choices`, or all of them when `names` has none. */
function selectChoices<Choice extends string>(choices: readonly Choice[], names: string[]) {
  const selected = choices.filter((choice) => names.includes(choice));
  return selected.length > 0 ? selected : [...choices];
}

function assertKnownArguments(names: string[], knownNames: readonly string[]): void {
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown argument "${unknownName}", expected any of ${knownNames.join(', ')}`);
  }
}

export function parseModuleIds(names: string[]): ModuleId[] {
  assertKnownArguments(names, MODULE_IDS);
  return selectChoices(MODULE_IDS, names);
}

export function parseTableSelection(names: string[]): {
  moduleIds: ModuleId[];
  positions: WordPosition[];
} {
  assertKnownArguments(names, [...MODULE_IDS, ...WORD_POSITIONS]);
  return {
    moduleIds: selectChoices(MODULE_IDS, names),
    positions: selectChoices(WORD_POSITIONS, names),
  };
}

/** Runs a command, printing a failure as its message alone and setting the exit code. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
