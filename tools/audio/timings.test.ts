import { createClip, createSpokenClip } from './test-clips';
import { formatTimings, hashClipSource, isClipCurrent, parseTimings } from './timings';

const TEXT = 'word/ray.mp3\tabc123\tpau:80 r:150 ey:300 pau:120\n';

test('converts durations to time ranges', () => {
  const { phones } = parseTimings(TEXT, 'timings.tsv').get('word/ray.mp3');
  expect(phones[2]).toEqual({ name: 'ey', startMs: 230, endMs: 530 });
});

test('formats what it parses, sorted by path', () => {
  const firstLine = 'phrase/ray.mp3\tdef456\tpau:80\n';
  expect(formatTimings(parseTimings(TEXT + firstLine, 'timings.tsv'))).toBe(firstLine + TEXT);
});

test('accepts CRLF line endings', () => {
  expect(formatTimings(parseTimings(TEXT.replace('\n', '\r\n'), 'timings.tsv'))).toBe(TEXT);
});

test('names the file and line of a malformed row', () => {
  expect(() => parseTimings(`${TEXT}<<<<<<< HEAD\n`, 'timings.tsv')).toThrow('timings.tsv:2');
});

describe('isClipCurrent', () => {
  const clip = createClip('word', 'route');
  const timings = new Map([[clip.relativePath, { sourceHash: hashClipSource(clip), phones: [] }]]);

  test('accepts an unchanged clip', () => {
    expect(isClipCurrent(clip, timings)).toBe(true);
  });

  test('rejects changed phonemes', () => {
    expect(isClipCurrent(createSpokenClip('word', 'route', 'R AW1 T'), timings)).toBe(false);
  });

  test('rejects changed text', () => {
    const changedClip = createClip('word', 'rug', { relativePath: clip.relativePath });
    expect(isClipCurrent(changedClip, timings)).toBe(false);
  });

  test('rejects a clip without timings', () => {
    expect(isClipCurrent(clip, new Map())).toBe(false);
  });
});
