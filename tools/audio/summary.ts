import type { ClipReport } from './check-module';
import { computeQuantile } from './praat-output';
import { planSpeech } from './speech-plan';

const SUMMARY_KINDS = ['word', 'phrase', 'sentence'] as const;

type RenderedReport = Required<ClipReport>;

/** Pauses between words count; the lead and the tail do not. */
export function computeWordsPerMinute(reports: RenderedReport[]): number {
  let wordCount = 0;
  let speechMs = 0;
  for (const { clip, rendering } of reports) {
    wordCount += clip.words.length;
    speechMs += (rendering.phones.at(-1)?.startMs ?? 0) - (rendering.phones[0]?.endMs ?? 0);
  }
  return (60_000 * wordCount) / speechMs;
}

function formatSpread(values: number[]): string {
  const [minimum, median] = [0, 0.5].map((fraction) => computeQuantile(values, fraction));
  return `median ${median?.toFixed(1)}, minimum ${minimum?.toFixed(1)}`;
}

/** One line per kind of model clip, with its pace and its final pitch fall. */
export function summarizeReports(reports: ClipReport[]): string[] {
  const renderedReports = reports.filter((report): report is RenderedReport => !!report.rendering);
  return SUMMARY_KINDS.flatMap((kind) => {
    const kindReports = renderedReports.filter((report) => report.clip.kind === kind);
    if (kindReports.length === 0) return [];
    const pitchFalls = kindReports
      .filter((report) => planSpeech(report.clip).phrases.at(-1)?.endTone === 'L-L%')
      .map((report) => report.rendering.measurements.pitchFallSemitones ?? NaN);
    const pace = `${computeWordsPerMinute(kindReports).toFixed(0)} words a minute`;
    return `${kind}: ${pace}; final pitch fall in semitones: ${formatSpread(pitchFalls)}`;
  });
}
