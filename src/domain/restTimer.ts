import { MS_PER_SECOND } from './dates';

export const REST_ADJUSTMENT_SECONDS = 15;

/** Holds timestamps only, so that the timer stays correct while the process is suspended. */
export interface RestTimer {
  durationMs: number;
  endsAtMs: number;
  pausedAtMs: number | null;
}

export function startRestTimer(restSeconds: number, nowMs: number): RestTimer {
  const durationMs = restSeconds * MS_PER_SECOND;
  return { durationMs, endsAtMs: nowMs + durationMs, pausedAtMs: null };
}

export function getRemainingRestMs(timer: RestTimer, nowMs: number): number {
  return Math.max(0, timer.endsAtMs - (timer.pausedAtMs ?? nowMs));
}

export function getRemainingRestSeconds(timer: RestTimer, nowMs: number): number {
  return Math.ceil(getRemainingRestMs(timer, nowMs) / MS_PER_SECOND);
}

export function toggleRestPause(timer: RestTimer, nowMs: number): RestTimer {
  if (timer.pausedAtMs === null) return { ...timer, pausedAtMs: nowMs };
  return { ...timer, endsAtMs: nowMs + getRemainingRestMs(timer, nowMs), pausedAtMs: null };
}

/** Returns null when `deltaSeconds` leaves no time. */
export function adjustRestTimer(
  timer: RestTimer,
  deltaSeconds: number,
  nowMs: number,
): RestTimer | null {
  const deltaMs = deltaSeconds * MS_PER_SECOND;
  if (getRemainingRestMs(timer, nowMs) + deltaMs <= 0) return null;
  return { ...timer, durationMs: timer.durationMs + deltaMs, endsAtMs: timer.endsAtMs + deltaMs };
}
