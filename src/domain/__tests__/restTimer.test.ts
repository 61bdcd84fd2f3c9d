import {
  adjustRestTimer,
  getRemainingRestSeconds,
  startRestTimer,
  toggleRestPause,
} from '../restTimer';

describe('rest timer', () => {
  const timer = startRestTimer(180, 0);

  it('derives the remaining time from its timestamps', () => {
    expect(getRemainingRestSeconds(timer, 120_000)).toBe(60);
  });

  it('stops at zero', () => {
    expect(getRemainingRestSeconds(timer, 500_000)).toBe(0);
  });

  it('holds its time while paused', () => {
    expect(getRemainingRestSeconds(toggleRestPause(timer, 30_000), 900_000)).toBe(150);
  });

  it('resumes from where it was paused', () => {
    const resumedTimer = toggleRestPause(toggleRestPause(timer, 30_000), 900_000);

    expect(getRemainingRestSeconds(resumedTimer, 910_000)).toBe(140);
  });

  it('moves its end by an adjustment', () => {
    expect(adjustRestTimer(timer, 15, 10_000)?.endsAtMs).toBe(195_000);
  });

  it('ends when an adjustment leaves no time', () => {
    expect(adjustRestTimer(timer, -15, 170_000)).toBeNull();
  });
});
