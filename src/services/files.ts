import { randomUUID } from "expo-crypto";
import { Directory, File } from "expo-file-system";

/** Paths are relative, because the root's absolute path can change when the app updates. */
export type FileStore = {
  /** Atomic: an interrupted write leaves no file at `path`. */
  writeFile(path: string, content: Uint8Array<ArrayBuffer> | string): Promise<void>;
  /** Moves a file that another module wrote, such as a recording, into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to null if the file does not exist. */
  findFile(path: string): Promise<{ uri: string; blob: Blob } | null>;
  removeFile(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
  removeAll(): Promise<void>;
};

export function createFileStore(getParentDirectory: () => Directory): FileStore {
  const getRoot = () => new Directory(getParentDirectory(), "hanaseba");

  function prepareFile(path: string): File {
    const file = new File(getRoot(), path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  function removeEntry(entry: File | Directory): void {
    if (entry.exists) entry.delete();
  }

  return {
    async writeFile(path, content) {
      const temporaryFile = prepareFile(`${path}.${randomUUID()}.partial`);
      try {
        await temporaryFile.write(content);
      } catch (error) {
        // On a full disk, each failed write would otherwise take the remaining space.
        removeEntry(temporaryFile);
        throw error;
      }
      await temporaryFile.move(prepareFile(path), { overwrite: true });
    },
    async importFile(sourceUri, path) {
      await new File(sourceUri).move(prepareFile(path), { overwrite: true });
    },
    async findFile(path) {
      const file = new File(getRoot(), path);
      return file.exists ? { uri: file.uri, blob: file } : null;
    },
    removeFile: async (path) => removeEntry(new File(getRoot(), path)),
    removeDirectory: async (path) => removeEntry(new Directory(getRoot(), path)),
    removeAll: async () => removeEntry(getRoot()),
  };
}
