export interface FileReader {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends `bytes`. The caller may reuse the array once the promise resolves. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private files. Every `path` is relative to the document directory, with "/" separators and no
 * percent-encoding. Methods that create a file also create its parent directories and replace an existing file.
 */
export interface FileStorage {
  /** The absolute URI for this launch. Never store it: the document directory can move. */
  resolveUri(path: string): string;
  /** Null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Rejects when the file does not exist. */
  readFile(path: string): Promise<Uint8Array>;
  /** Rejects when the file does not exist. */
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** The paths under a directory, recursively. Empty when it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Epoch milliseconds; null when the file does not exist. */
  getModifiedTime(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
}
