import { MS_PER_MINUTE, parseLocalDate } from '../dates';
import type { LocalDate } from '../types';
import type { WorkoutDraft } from './types';

export const DURATION_MINUTES_RANGE = { min: 0, max: 1440 };

function getDurationMs(draft: WorkoutDraft): number {
  return (draft.endedAtMs ?? draft.startedAtMs) - draft.startedAtMs;
}

export function getDurationMinutes(draft: WorkoutDraft): number {
  return Math.round(getDurationMs(draft) / MS_PER_MINUTE);
}

/** An unchanged `minuteCount` keeps the seconds of a timed workout. */
export function setDurationMinutes(draft: WorkoutDraft, minuteCount: number): WorkoutDraft {
  if (minuteCount === getDurationMinutes(draft)) return draft;
  return { ...draft, endedAtMs: draft.startedAtMs + minuteCount * MS_PER_MINUTE };
}

/** Moves the start to the clock time of `time` on `date`, and keeps the duration. */
export function setStart(draft: WorkoutDraft, date: LocalDate, time: Date): WorkoutDraft {
  const startedAtMs = parseLocalDate(date).setHours(time.getHours(), time.getMinutes());
  return { ...draft, date, startedAtMs, endedAtMs: startedAtMs + getDurationMs(draft) };
}
