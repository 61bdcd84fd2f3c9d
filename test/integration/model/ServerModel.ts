/**
 * What the server must hold, derived from the users' edits and their order of arrival alone.
 * It knows no versions or cursors. Every saved content has a unique name, and a workout edit is a
 * conflict unless its author had seen the content that it replaces.
 */
export class ServerModel {
  /** The name in each row, or null once the row is deleted. */
  private readonly namesByRowId = new Map<string, string | null>();
  private readonly seenNamesByName = new Map<string, Set<string>>();
  private readonly appliedOperationIds = new Set<string>();
  private readonly receivedNames = new Set<string>();

  /** Records that a user saved `name` while looking at `seenNames`. */
  recordEdit(name: string, seenNames: string[]): void {
    const ancestors = seenNames.flatMap((seenName) => [
      seenName,
      ...(this.seenNamesByName.get(seenName) ?? []),
    ]);
    this.seenNamesByName.set(name, new Set(ancestors));
  }

  /** Applies an arriving operation and returns `applied` or the expected rejection code. */
  receiveOperation({ id, entity, rowId, row }): string {
    if (this.appliedOperationIds.has(id)) return 'applied';
    const currentName = this.namesByRowId.get(rowId);
    if (row !== null) {
      const seenNames = this.seenNamesByName.get(row.name);
      if (!seenNames) return 'never_shown_as_saved';
      this.receivedNames.add(row.name);
      if (currentName === null) return 'row_deleted';
      if (entity === 'workout' && currentName && !seenNames.has(currentName))
        return 'workout_conflict';
    }
    this.namesByRowId.set(rowId, row?.name ?? null);
    this.appliedOperationIds.add(id);
    return 'applied';
  }

  getLiveRows(): Record<string, string> {
    return Object.fromEntries([...this.namesByRowId].filter(([, name]) => name !== null));
  }

  listUnreceivedNames(): string[] {
    return [...this.seenNamesByName.keys()].filter((name) => !this.receivedNames.has(name));
  }

  isDeleted(rowId: string): boolean {
    return this.namesByRowId.get(rowId) === null;
  }
}
