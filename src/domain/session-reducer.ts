import { MS_PER_MINUTE } from './dates';
import type { Stimulus } from './pack';
import {
  isAnswered,
  type SessionPlan,
  type SessionSnapshot,
  type Take,
  type Trial,
} from './session';
import { getWordAt } from './text';

export const DOUBLE_TAP_GUARD_MS = 250;

/** Every `…AtMs` value is monotonic time, which is meaningless after a relaunch. */
export interface SessionState {
  plan: SessionPlan;
  trials: Trial[];
  currentTake: Take | null;
  /** `advancing`: the last trial is complete and its card is still showing. */
  phase: 'presenting' | 'advancing' | 'ended';
  /** Active time up to `resumedAtMs`. */
  accumulatedMs: number;
  /** Null while paused. */
  resumedAtMs: number | null;
  trialStartActiveMs: number;
  lastScoreAtMs: number | null;
}

export type SessionAction =
  | { type: 'respond'; score: Trial['score']; stimulus: Stimulus }
  | { type: 'attachTake'; take: Take; trialIndex: number }
  | { type: 'advance' | 'undo' | 'pause' | 'resume' | 'end' };

export function getActiveMs(state: SessionState, nowMs: number): number {
  return state.accumulatedMs + (state.resumedAtMs === null ? 0 : nowMs - state.resumedAtMs);
}

export function getRemainingMs(state: SessionState, nowMs: number): number {
  return Math.max(0, state.plan.plannedMinutes * MS_PER_MINUTE - getActiveMs(state, nowMs));
}

/** The zero-based number of the trial whose card is showing. */
export function getVisibleTrialIndex(state: SessionState): number {
  return state.phase === 'presenting' ? state.trials.length : Math.max(0, state.trials.length - 1);
}

function hasReachedCap({ plan, trials }: Pick<SessionState, 'plan' | 'trials'>): boolean {
  return plan.trialCap !== null && trials.filter(isAnswered).length >= plan.trialCap;
}

/** The state of a new or recovered session. It starts paused. */
export function restoreSessionState(snapshot: SessionSnapshot): SessionState {
  return {
    plan: snapshot.plan,
    trials: snapshot.trials,
    currentTake: snapshot.currentTake,
    phase: snapshot.isEnded || hasReachedCap(snapshot) ? 'ended' : 'presenting',
    accumulatedMs: snapshot.activeMs,
    resumedAtMs: null,
    trialStartActiveMs: snapshot.activeMs,
    lastScoreAtMs: null,
  };
}

export function toSnapshot(state: SessionState, nowMs: number, epochMs: number): SessionSnapshot {
  const activeMs = Math.round(getActiveMs(state, nowMs));
  return {
    plan: state.plan,
    trials: state.trials,
    currentTake: state.currentTake,
    activeMs,
    // The system clock can move backward during a session.
    updatedAt: Math.max(epochMs, state.plan.startedAt + activeMs),
    isEnded: state.phase === 'ended',
  };
}

function pauseSession(state: SessionState, nowMs: number): SessionState {
  return { ...state, accumulatedMs: getActiveMs(state, nowMs), resumedAtMs: null };
}

function endSession(state: SessionState, nowMs: number): SessionState {
  return { ...pauseSession(state, nowMs), phase: 'ended' };
}

function presentTrial(state: SessionState, nowMs: number): SessionState {
  return { ...state, phase: 'presenting', trialStartActiveMs: getActiveMs(state, nowMs) };
}

function recordResponse(
  state: SessionState,
  score: Trial['score'],
  stimulus: Stimulus,
  nowMs: number,
): SessionState {
  if (state.phase !== 'presenting' || state.resumedAtMs === null) return state;
  const isScoreTap = score !== 'heard' && score !== 'skipped';
  if (isScoreTap && nowMs - (state.lastScoreAtMs ?? -Infinity) < DOUBLE_TAP_GUARD_MS) return state;

  const trial: Trial = {
    stimulusId: stimulus.id,
    text: stimulus.text,
    targetWord: getWordAt(stimulus.text, stimulus.targetStartIndex),
    contextVowel: stimulus.contextVowel,
    score,
    responseMs: Math.round(getActiveMs(state, nowMs) - state.trialStartActiveMs),
    take: state.currentTake,
  };
  return {
    ...state,
    trials: [...state.trials, trial],
    currentTake: null,
    phase: 'advancing',
    lastScoreAtMs: isScoreTap ? nowMs : state.lastScoreAtMs,
  };
}

/** A score tap ends a recording in progress, so its take can arrive after the trial is complete. */
function attachTake(state: SessionState, take: Take, trialIndex: number): SessionState {
  if (trialIndex === state.trials.length) return { ...state, currentTake: take };
  const trials = state.trials.map((trial, index) =>
    index === trialIndex ? { ...trial, take } : trial,
  );
  return { ...state, trials };
}

function undoTrial(state: SessionState, nowMs: number): SessionState {
  const lastTrial = state.trials.at(-1);
  if (!lastTrial || state.plan.stepId === 'discrim') return state;
  return presentTrial(
    { ...state, trials: state.trials.slice(0, -1), currentTake: lastTrial.take },
    nowMs,
  );
}

/** Returns `state` itself when it ignores `action`. */
export function reduceSession(
  state: SessionState,
  action: SessionAction,
  nowMs: number,
): SessionState {
  if (action.type === 'attachTake') return attachTake(state, action.take, action.trialIndex);
  if (state.phase === 'ended') return state;

  switch (action.type) {
    case 'respond':
      return recordResponse(state, action.score, action.stimulus, nowMs);
    case 'advance':
      if (state.phase !== 'advancing') return state;
      return hasReachedCap(state) || getRemainingMs(state, nowMs) === 0
        ? endSession(state, nowMs)
        : presentTrial(state, nowMs);
    case 'undo':
      return undoTrial(state, nowMs);
    case 'pause':
      return state.resumedAtMs === null ? state : pauseSession(state, nowMs);
    case 'resume':
      return state.resumedAtMs === null ? { ...state, resumedAtMs: nowMs } : state;
    case 'end':
      return endSession(state, nowMs);
  }
}
