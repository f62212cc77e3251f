export type FileKind = 'table' | 'backup';

/** Written in parts, so that ten years of records are never one string. */
export interface NewFile {
  /** Returns the number of bytes that this adds. */
  append(text: string): number;
  /** Opens the share sheet. Resolving does not mean that anything was saved. */
  share(): Promise<void>;
}

export interface ChosenFile {
  /** In bytes, and known without reading. */
  readonly size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  create(name: string, kind: FileKind): NewFile;
  /** Opens the system's picker. Null if that was closed, or failed: a phone does not tell which. */
  choose(): Promise<ChosenFile | null>;
}
