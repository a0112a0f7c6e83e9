export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** In the order asked. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Paths are relative, and folders are made as needed. The system may empty `cache/` when the disk is full. */
export interface Files {
  /** Null when there is no such file, as for a folder. */
  size(path: string): Promise<number | null>;
  read(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  /** Not atomic: a kill can leave part of it. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Atomic only when nothing is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** A file, or a folder with all in it. What is not there is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder, and none for a file or a missing path. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
  /** The address by which native views find the file. */
  uri(path: string): string;
}
