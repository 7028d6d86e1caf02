export interface ArchiveFile {
  /** The path in the archive. Two files never share one. */
  path: string;
  content: Buffer;
}

export interface CsvSource {
  path: string;
  /** Yields the header, then the rows a page at a time. */
  generateText: () => AsyncIterable<string>;
}

/** Reads or renders one file when it is called. */
export type FileSource = () => Promise<ArchiveFile>;

/** Describes an archive without holding its content. */
export interface ArchiveContents {
  csvs: CsvSource[];
  files: FileSource[];
}
