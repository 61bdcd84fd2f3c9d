import type { WorkoutDraft } from '../../domain/draft/types';
import type { KeyValueStorage } from '../../services/storage';
import { draftCodec } from '../activeWorkout/draftCodec';
import type { Checkpoint } from '../cache/checkpoint';
import { listEntityPartitions } from '../cache/partitions';
import type { PartitionsByEntity } from '../cache/partitions';
import type { QueueEntry } from '../queue/types';
import {
  checkpointCodec,
  createPartitionCodec,
  noticesCodec,
  queueEntryCodec,
} from './codec/valueCodecs';
import { buildEntryKey, buildKey, buildPartitionKey, parseKey } from './keys';
import { serializeValue } from './storedText';

/** Every write to one account's keys. Each method rejects when storage fails. */
export class AccountStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(`${this.userId}/`));
  }

  writePartitions(partitionsByEntity: PartitionsByEntity): Promise<void> {
    return this.writePairs(
      listEntityPartitions(partitionsByEntity).flatMap(([entity, partitions]) =>
        Object.entries(partitions).map(([name, rows]): [string, string] => [
          buildPartitionKey(this.userId, entity, name),
          serializeValue(createPartitionCodec(entity), rows),
        ]),
      ),
    );
  }

  writeCheckpoint(checkpoint: Checkpoint): Promise<void> {
    const key = buildKey(this.userId, 'checkpoint');
    return this.storage.setItem(key, serializeValue(checkpointCodec, checkpoint));
  }

  writeEntries(entries: QueueEntry[]): Promise<void> {
    return this.writePairs(
      entries.map((entry) => [
        buildEntryKey(this.userId, entry),
        serializeValue(queueEntryCodec, entry),
      ]),
    );
  }

  removeEntries(entries: QueueEntry[]): Promise<void> {
    return this.removeKeys(entries.map((entry) => buildEntryKey(this.userId, entry)));
  }

  writeDraft(draft: WorkoutDraft): Promise<void> {
    const key = buildKey(this.userId, 'draft', draft.id);
    return this.storage.setItem(key, serializeValue(draftCodec, draft));
  }

  removeDraft(draftId: string): Promise<void> {
    return this.removeKeys([buildKey(this.userId, 'draft', draftId)]);
  }

  writeNotices(dismissedIds: string[]): Promise<void> {
    const key = buildKey(this.userId, 'notices');
    return this.storage.setItem(key, serializeValue(noticesCodec, { dismissedIds }));
  }

  /** Removes the copy of the server's rows. The queue and the active workout stay. */
  async clearCache(): Promise<void> {
    // A cursor that outlived its rows would hide them from every later pull.
    await this.removeKeys([buildKey(this.userId, 'checkpoint')]);
    const keys = await this.listKeys();
    await this.removeKeys(keys.filter((key) => parseKey(key).kind === 'cache'));
  }

  async clearAll(): Promise<void> {
    await this.removeKeys(await this.listKeys());
  }

  async removeKeys(keys: string[]): Promise<void> {
    // AsyncStorage rejects an empty list.
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async writePairs(pairs: [string, string][]): Promise<void> {
    if (pairs.length > 0) await this.storage.multiSet(pairs);
  }
}
