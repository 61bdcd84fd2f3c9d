/** Fire-and-forget feedback. A device without a vibration motor ignores it. */
export interface Haptics {
  /** The lightest: a changed selection, such as a point on a chart. */
  playSelection(): void;
  /** A confirmed action, such as a ticked set or a heart. */
  playImpact(): void;
  /** An achievement, such as a record or the end of a rest. */
  playSuccess(): void;
}
