import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Clip } from '../content/clips';

import {
  formatLabelCommand,
  formatLabels,
  FRAME_MS,
  type Label,
  parseLabels,
  stretchLabels,
} from './labels';
import { runProgram } from './run-program';
import { planSpeech, type SpeechPlan } from './speech-plan';

const LABEL_SCRIPT_PATH = path.join(__dirname, 'build-labels.scm');
/** Global variance of the spectrum makes the voice clip and devoices L. */
const SPEECH_VOICE = 'speech.htsvoice';
/** Also without global variance of the pitch, which keeps a sustained sound level. */
const STEADY_VOICE = 'steady.htsvoice';
const ENGINE_OPTIONS = ['-g', '-9', '-u', '0.3', '-b', '0.3', '-vp'];

export interface Synthesis {
  clip: Clip;
  plan: SpeechPlan;
  /** 16-bit PCM. */
  pcmPath: string;
  labels: Label[];
  /** The output of `hts_engine -ot`. */
  trace: string;
}

async function writeVoices(installedVoicePath: string, directory: string): Promise<void> {
  const installedVoice = await readFile(installedVoicePath, 'latin1');
  const speechVoice = installedVoice.replace('USE_GV[MCP]:1', 'USE_GV[MCP]:0');
  const steadyVoice = speechVoice.replace('USE_GV[LF0]:1', 'USE_GV[LF0]:0');
  await writeFile(path.join(directory, SPEECH_VOICE), speechVoice, 'latin1');
  await writeFile(path.join(directory, STEADY_VOICE), steadyVoice, 'latin1');
}

/** Returns the labels of all `plans`, concatenated, with the voice's own durations. */
async function buildLabels(plans: SpeechPlan[], directory: string): Promise<Label[]> {
  const commands = plans.map((plan, index) => formatLabelCommand(plan, `${index}.lab`));
  await writeFile(
    path.join(directory, 'batch.scm'),
    [...commands, '(print-voice-path)'].join('\n'),
  );
  const voicePath = await runProgram('festival', ['-b', LABEL_SCRIPT_PATH, 'batch.scm'], directory);
  await writeVoices(voicePath.trim(), directory);

  const labelTexts = await Promise.all(
    plans.map((_, index) => readFile(path.join(directory, `${index}.lab`), 'utf8')),
  );
  await writeFile(path.join(directory, 'batch.lab'), labelTexts.join(''));
  // A duration depends on its own label only, and one sample per frame skips the vocoder's work.
  const frameOptions = ['-s', String(1000 / FRAME_MS), '-p', '1'];
  await runProgram(
    'hts_engine',
    ['-m', STEADY_VOICE, ...frameOptions, '-od', 'batch.dur', 'batch.lab'],
    directory,
  );
  return parseLabels(await readFile(path.join(directory, 'batch.dur'), 'utf8'));
}

/** Writes one PCM file per clip into `directory`. */
export async function synthesizeClips(clips: Clip[], directory: string): Promise<Synthesis[]> {
  const remainingLabels = await buildLabels(clips.map(planSpeech), directory);
  const syntheses: Synthesis[] = [];
  for (const [index, clip] of clips.entries()) {
    const plan = planSpeech(clip);
    const labels = stretchLabels(remainingLabels.splice(0, plan.phones.length), plan.phones);
    await writeFile(path.join(directory, 'clip.lab'), formatLabels(labels));
    const voice = plan.kind === 'isolation' ? STEADY_VOICE : SPEECH_VOICE;
    const pcmPath = path.join(directory, `${index}.s16`);
    const outputOptions = ['-od', 'clip.dur', '-ot', 'clip.trace', '-or', pcmPath];
    await runProgram(
      'hts_engine',
      ['-m', voice, ...ENGINE_OPTIONS, ...outputOptions, 'clip.lab'],
      directory,
    );
    syntheses.push({
      clip,
      plan,
      pcmPath,
      labels: parseLabels(await readFile(path.join(directory, 'clip.dur'), 'utf8')),
      trace: await readFile(path.join(directory, 'clip.trace'), 'utf8'),
    });
  }
  return syntheses;
}
