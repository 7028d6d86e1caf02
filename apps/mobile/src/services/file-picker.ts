export interface PickedFile {
  name: string;
  /** Known before reading, so that a file over a limit is never loaded. */
  byteCount: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface FilePicker {
  /** Returns null if the user cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
