import type { RowState } from '../rows/entities';

/** The state of a workout on which an edit is based, for the server's conflict check. */
export interface OperationBase {
  baseVersion: number;
  /** The queued operation that produced the edited state, whose version was not yet known. */
  baseOperationId: string | null;
}

/** An immutable upsert or delete of a whole row. */
export interface Operation extends RowState, OperationBase {
  id: string;
}

export interface Rejection {
  code: string;
  params: Record<string, unknown>;
}

export interface QueueEntry {
  sequence: number;
  operation: Operation;
  /** Not stored: after a restart the operation is sent again and gets the same result. */
  acknowledgedVersion: number | null;
  rejection: Rejection | null;
}

export interface RejectedEntry extends QueueEntry {
  rejection: Rejection;
}

export interface QueueUpdate {
  updatedEntries: QueueEntry[];
  removedEntries: QueueEntry[];
}
