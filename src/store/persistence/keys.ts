import type { QueueEntry } from '../queue/types';
import type { Entity } from '../rows/entities';

/** The second segment of a key: `<user id>/<kind>/<name>`. */
export type KeyKind = 'cache' | 'checkpoint' | 'queue' | 'draft' | 'notices';

export function buildKey(userId: string, kind: KeyKind, ...names: string[]): string {
  return [userId, kind, ...names].join('/');
}

export function buildPartitionKey(userId: string, entity: Entity, partitionName: string): string {
  return buildKey(userId, 'cache', entity, partitionName);
}

/** Includes the operation id, so that a new entry can never overwrite an unreadable one. */
export function buildEntryKey(userId: string, { sequence, operation }: QueueEntry): string {
  return buildKey(userId, 'queue', String(sequence), operation.id);
}

/** Returns the sequence number in a queue entry's `key`, or null for any other key. */
export function parseEntrySequence(key: string): number | null {
  const { kind, names } = parseKey(key);
  const sequence = Number(names[0]);
  return kind === 'queue' && Number.isInteger(sequence) ? sequence : null;
}

export function parseKey(key: string): { userId: string; kind: string; names: string[] } {
  const [userId = '', kind = '', ...names] = key.split('/');
  return { userId, kind, names };
}
