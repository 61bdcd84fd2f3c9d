export interface PickedDocument {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. Call it once: it deletes the picker's copy. */
  readText(): Promise<string>;
}

export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
