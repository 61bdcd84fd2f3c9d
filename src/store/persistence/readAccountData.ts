import type { WorkoutDraft } from '../../domain/draft/types';
import type { KeyValueStorage } from '../../services/storage';
import { draftCodec } from '../activeWorkout/draftCodec';
import { EMPTY_CHECKPOINT } from '../cache/checkpoint';
import type { Checkpoint } from '../cache/checkpoint';
import { dropSupersededRows, listEntityPartitions } from '../cache/partitions';
import type { PartitionsByEntity } from '../cache/partitions';
import type { QueueEntry } from '../queue/types';
import type { Entity } from '../rows/entities';
import { AccountStorage } from './AccountStorage';
import {
  checkpointCodec,
  createPartitionCodec,
  noticesCodec,
  queueEntryCodec,
} from './codec/valueCodecs';
import { parseKey } from './keys';
import { deserializeValue } from './storedText';

export interface AccountData {
  partitions: PartitionsByEntity;
  checkpoint: Checkpoint;
  /** In sequence order. */
  queueEntries: QueueEntry[];
  drafts: WorkoutDraft[];
  dismissedNoticeIds: string[];
  /** Keys that failed to read or validate. Nothing may overwrite them. */
  unreadableKeys: string[];
}

function addStoredValue(data: AccountData, key: string, text: string | null): void {
  const { kind, names } = parseKey(key);
  switch (kind) {
    case 'cache': {
      const [entity, partitionName] = names as [Entity, string];
      const rows = deserializeValue(createPartitionCodec(entity), text);
      (data.partitions[entity] ??= {})[partitionName] = rows;
      return;
    }
    case 'checkpoint':
      data.checkpoint = deserializeValue(checkpointCodec, text);
      return;
    case 'queue':
      data.queueEntries.push(deserializeValue(queueEntryCodec, text));
      return;
    case 'draft':
      data.drafts.push(deserializeValue(draftCodec, text));
      return;
    case 'notices':
      data.dismissedNoticeIds = deserializeValue(noticesCodec, text).dismissedIds;
      return;
    default:
      throw new TypeError(`key has an unknown kind, got ${key}`);
  }
}

/** Reads and validates every key of `userId`. Rejects only when the keys cannot be listed. */
export async function readAccountData(
  storage: KeyValueStorage,
  userId: string,
): Promise<AccountData> {
  const data: AccountData = {
    partitions: {},
    checkpoint: EMPTY_CHECKPOINT,
    queueEntries: [],
    drafts: [],
    dismissedNoticeIds: [],
    unreadableKeys: [],
  };
  const keys = await new AccountStorage(storage, userId).listKeys();
  // One failing key rejects a whole multiGet, so each key is read separately.
  await Promise.all(
    keys.map(async (key) => {
      try {
        addStoredValue(data, key, await storage.getItem(key));
      } catch {
        data.unreadableKeys.push(key);
      }
    }),
  );

  data.queueEntries.sort((left, right) => left.sequence - right.sequence);
  for (const [entity, partitions] of listEntityPartitions(data.partitions)) {
    data.partitions[entity] = dropSupersededRows(partitions);
  }
  return data;
}
