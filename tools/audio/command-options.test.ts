import { parseAudioOptions } from './command-options';

test('parses modules and the job count', () => {
  expect(parseAudioOptions(['S', '--jobs', '3'])).toEqual({ moduleIds: ['S'], concurrency: 3 });
});

test.each(['0', '1.5', 'many'])('rejects --jobs %s', (value) => {
  expect(() => parseAudioOptions(['--jobs', value])).toThrow(`received "${value}"`);
});
