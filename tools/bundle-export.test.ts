import { assertReleaseModules } from './bundle-export';

function checkModules(modulePaths: string[]) {
  return () => assertReleaseModules({ platform: 'ios', bytecodeBytes: 1, modulePaths });
}

it('accepts app and library modules', () => {
  expect(checkModules(['src/App.tsx', 'node_modules/library/dev/index.js'])).not.toThrow();
});

it.each(['dev/sample-students.ts', 'test/fakes/fake-clock.ts', 'src/domain/text.test.ts'])(
  'rejects a bundle that contains %s',
  (modulePath) => {
    expect(checkModules(['src/App.tsx', modulePath])).toThrow(modulePath);
  },
);

it('rejects a source map whose paths are not relative to the project root', () => {
  expect(checkModules(['home/project/src/App.tsx'])).toThrow('does not list src/App.tsx');
});
