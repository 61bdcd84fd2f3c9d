import type { Entity, Row, RowState } from '../rows/entities';

/** A row or a tombstone as the server last returned it. */
export interface CachedRow extends RowState {
  version: number;
}

/** One entity's rows by partition name. Each partition is stored under its own key. */
export type Partitions = Record<string, readonly CachedRow[]>;
export type PartitionsByEntity = Partial<Record<Entity, Partitions>>;

const TOMBSTONE_PARTITION = 'deleted';
const UNDATED_PARTITION = 'all';
const MONTHLY_ENTITIES: Entity[] = ['workout', 'meal'];

function getPartitionName(entity: Entity, row: Row | null): string {
  if (row === null) return TOMBSTONE_PARTITION;
  if (!('date' in row)) return UNDATED_PARTITION;
  return row.date.slice(0, MONTHLY_ENTITIES.includes(entity) ? 'YYYY-MM'.length : 'YYYY'.length);
}

export function listCachedRows(partitions: Partitions | undefined): CachedRow[] {
  return ([] as CachedRow[]).concat(...Object.values(partitions ?? {}));
}

export function findCachedRow(
  partitionsByEntity: PartitionsByEntity,
  { entity, rowId }: Pick<RowState, 'entity' | 'rowId'>,
): CachedRow | undefined {
  return listCachedRows(partitionsByEntity[entity]).find((cached) => cached.rowId === rowId);
}

/** Returns the new content of only those partitions that `changes` affect. */
export function buildChangedPartitions(
  current: PartitionsByEntity,
  changes: CachedRow[],
): PartitionsByEntity {
  const changed: PartitionsByEntity = {};
  for (const entity of new Set(changes.map((change) => change.entity))) {
    const entityChanges = changes.filter((change) => change.entity === entity);
    changed[entity] = applyChanges(current[entity] ?? {}, entityChanges);
  }
  return changed;
}

function applyChanges(partitions: Partitions, changes: CachedRow[]): Partitions {
  const changedIds = new Set(changes.map((change) => change.rowId));
  const changed: Record<string, CachedRow[]> = {};
  for (const [name, rows] of Object.entries(partitions)) {
    const remainingRows = rows.filter((cached) => !changedIds.has(cached.rowId));
    if (remainingRows.length < rows.length) changed[name] = remainingRows;
  }
  for (const change of changes) {
    const name = getPartitionName(change.entity, change.row);
    (changed[name] ??= [...(partitions[name] ?? [])]).push(change);
  }
  // Immer does not descend into a frozen array.
  Object.values(changed).forEach(Object.freeze);
  return changed;
}

/** Keeps the highest version of each id. An interrupted write can leave a row in two partitions. */
export function dropSupersededRows(partitions: Partitions): Partitions {
  const highestVersions = new Map<string, number>();
  for (const { rowId, version } of listCachedRows(partitions)) {
    if (version > (highestVersions.get(rowId) ?? -1)) highestVersions.set(rowId, version);
  }
  return filterPartitions(
    partitions,
    ({ rowId, version }) => highestVersions.get(rowId) === version,
  );
}

export function filterPartitions(
  partitions: Partitions,
  shouldKeep: (cached: CachedRow) => boolean,
): Partitions {
  return Object.fromEntries(
    Object.entries(partitions).map(([name, rows]) => [
      name,
      Object.freeze(rows.filter(shouldKeep)),
    ]),
  );
}

export function listEntityPartitions(
  partitionsByEntity: PartitionsByEntity,
): [Entity, Partitions][] {
  return Object.entries(partitionsByEntity) as [Entity, Partitions][];
}
