import { buildDraft } from '../../../../test/builders/drafts';
import { createPastDraft } from '../createDraft';
import { getDurationMinutes, setDurationMinutes, setStart } from '../schedule';

describe('the schedule of an edited workout', () => {
  const draft = buildDraft([], { startedAtMs: 0, endedAtMs: 2_712_000 });

  it('starts a past workout yesterday', () => {
    expect(createPastDraft('id', new Date('2026-03-01T00:30').getTime()).date).toBe('2026-02-28');
  });

  it('keeps the duration when the start moves', () => {
    const movedDraft = setStart(draft, '2026-02-03', new Date('2020-01-01T07:15'));

    expect(getDurationMinutes(movedDraft)).toBe(45);
  });

  it('keeps the seconds of a duration that was not edited', () => {
    expect(setDurationMinutes(draft, 45).endedAtMs).toBe(2_712_000);
  });
});
