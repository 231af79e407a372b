import {
  findMiddleState,
  formatLabelCommand,
  formatLabels,
  parseLabels,
  stretchLabels,
} from './labels';
import { planSpeech } from './speech-plan';
import { createClip } from './test-clips';

const LABEL_TEXT = [
  '0 1000000 x^x-pau+r=ey@x_x/B:x-x-x\n',
  '1000000 1500000 x^pau-r+ey=pau@1_2/B:1-1-2\n',
  '1500000 3600000 pau^r-ey+pau=x@2_1/B:1-1-2\n',
  '3600000 6600000 r^ey-pau+x=x@x_x/B:x-x-x\n',
].join('');

test('converts ARPAbet to the phone set of the voice', () => {
  expect(formatLabelCommand(planSpeech(createClip('phrase', 'rainbow rabbit')), '0.lab')).toBe(
    `(write-labels "0.lab" '(("L-L%" ("rainbow" (r ey1 n b ow1) 0) ("rabbit" (r ae1 b ax0 t) 0))))`,
  );
});

test('parses the phone and its times', () => {
  expect(parseLabels(LABEL_TEXT)[1]).toMatchObject({ name: 'r', startMs: 100, endMs: 150 });
});

test('formats what it parses', () => {
  expect(formatLabels(parseLabels(LABEL_TEXT))).toBe(LABEL_TEXT);
});

test('rejects a line that is not a label', () => {
  expect(() => parseLabels('SIOD ERROR')).toThrow('SIOD ERROR');
});

test('slows speech and extends a short pause and target', () => {
  const { phones } = planSpeech(createClip('word', 'ray'));
  const labels = stretchLabels(parseLabels(LABEL_TEXT), phones);
  expect(labels.map(({ startMs, endMs }) => endMs - startMs)).toEqual([200, 150, 300, 300]);
});

test('rejects labels of other phones than planned', () => {
  const { phones } = planSpeech(createClip('word', 'lay'));
  expect(() => stretchLabels(parseLabels(LABEL_TEXT), phones)).toThrow('is "r", expected "l"');
});

test('finds the third of the five states of a phone', () => {
  const trace = [1, 1, 1, 1, 1, 2, 3, 400, 5, 6].map((count) => `Length -> ${count}(frames)`);
  expect(findMiddleState(trace.join('\n'), 1)).toEqual({ startMs: 50, endMs: 2050 });
});
