import { assertReleaseModules, exportBundles, MAX_BYTECODE_BYTES } from './bundle-export';
import { runCommand } from './content/command-line';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

runCommand(async () => {
  console.log('Exporting the iOS and Android bundles. This takes a few minutes.');
  for (const bundle of await exportBundles()) {
    assertReleaseModules(bundle);
    console.log(
      `${bundle.platform}: ${formatMegabytes(bundle.bytecodeBytes)} of Hermes bytecode ` +
        `(target ${formatMegabytes(MAX_BYTECODE_BYTES)}), ${bundle.modulePaths.length} modules`,
    );
  }
});
