export interface Cursor {
  epoch: string;
  version: number;
}

/** How far this phone has synced. */
export interface Checkpoint {
  cursor: Cursor | null;
  hasCompletedPull: boolean;
  /** Identifies the cursor and date of the last accepted statistics upload. */
  statsUploadKey: string | null;
}

export const EMPTY_CHECKPOINT: Checkpoint = {
  cursor: null,
  hasCompletedPull: false,
  statsUploadKey: null,
};
