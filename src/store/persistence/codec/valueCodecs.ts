import type { Checkpoint } from '../../cache/checkpoint';
import type { CachedRow } from '../../cache/partitions';
import type { Operation, QueueEntry, Rejection } from '../../queue/types';
import type { Entity, Row, RowState } from '../../rows/entities';
import {
  allowNull,
  createArrayGuard,
  createEnumGuard,
  createInvalidDataError,
  createObjectGuard,
  isBoolean,
  isNumber,
  isString,
} from './guards';
import { ROW_CODECS } from './rowCodecs';
import { createTupleCodec } from './tupleCodec';
import type { Codec } from './tupleCodec';

/** Encodes a row as its tuple and a deletion as the bare row id. */
function encodeRowState({ entity, rowId, row }: RowState): unknown {
  return row === null ? rowId : (ROW_CODECS[entity] as Codec<Row>).encode(row);
}

function decodeRow(entity: Entity, stored: unknown): Row | null {
  return typeof stored === 'string' ? null : ROW_CODECS[entity].decode(stored);
}

export function createPartitionCodec(entity: Entity): Codec<readonly CachedRow[]> {
  return {
    encode: (rows) => rows.map((cached) => [cached.version, encodeRowState(cached)]),
    decode: (stored) =>
      (stored as [version: unknown, content: unknown][]).map((tuple) => {
        const version = tuple[0];
        if (typeof version !== 'number') throw createInvalidDataError('version', version);
        const row = decodeRow(entity, tuple[1]);
        return { entity, rowId: row?.id ?? (tuple[1] as string), row, version };
      }),
  };
}

interface StoredEntry extends Omit<Operation, 'rowId' | 'row'> {
  sequence: number;
  rejection: Rejection | null;
  content: unknown;
}

const storedEntryCodec = createTupleCodec<StoredEntry>({
  sequence: isNumber,
  id: isString,
  entity: createEnumGuard(Object.keys(ROW_CODECS)),
  baseVersion: isNumber,
  baseOperationId: allowNull(isString),
  rejection: allowNull(createObjectGuard({ code: isString, params: createObjectGuard({}) })),
  content: (content) => isString(content) || Array.isArray(content),
});

export const queueEntryCodec: Codec<QueueEntry> = {
  encode: ({ sequence, operation, rejection }) =>
    storedEntryCodec.encode({
      ...operation,
      sequence,
      rejection,
      content: encodeRowState(operation),
    }),
  decode(stored) {
    const { sequence, rejection, content, ...fields } = storedEntryCodec.decode(stored);
    const row = decodeRow(fields.entity, content);
    const operation = { ...fields, rowId: row?.id ?? (content as string), row };
    return Object.freeze({ sequence, operation, acknowledgedVersion: null, rejection });
  },
};

export const checkpointCodec = createTupleCodec<Checkpoint>({
  cursor: allowNull(createObjectGuard({ epoch: isString, version: isNumber })),
  hasCompletedPull: isBoolean,
  statsUploadKey: allowNull(isString),
});

export const noticesCodec = createTupleCodec<{ dismissedIds: string[] }>({
  dismissedIds: createArrayGuard(isString),
});
