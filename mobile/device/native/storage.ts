import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { Files, KeyValueStore } from "../types/storage";

export const keyValues: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) =>
    keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null) : [],
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

function rootOf(path: string): Directory {
  return path.split("/")[0] === "cache" ? Paths.cache : Paths.document;
}

function fileAt(path: string): File {
  return new File(rootOf(path), path);
}

function folderAt(path: string): Directory {
  return new Directory(rootOf(path), path);
}

function withFolder(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async read(path, range) {
    if (!range) return fileAt(path).bytes();
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },
  write: async (path, bytes) => withFolder(path).write(bytes),
  append: async (path, bytes) => withFolder(path).write(bytes, { append: true }),
  move: (from, to) => fileAt(from).move(withFolder(to), { overwrite: true }),
  async remove(path) {
    if (folderAt(path).exists) folderAt(path).delete();
    else if (fileAt(path).exists) fileAt(path).delete();
  },
  list: async (path) =>
    folderAt(path).exists
      ? folderAt(path)
          .list()
          .map(({ name }) => name)
      : [],
  freeBytes: async () => Paths.availableDiskSpace,
  uri: (path) => Paths.join(rootOf(path), path),
};
