import type { FileStore } from "@/services/files";

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileStore(name: string): FileStore {
  const openCache = () => caches.open(name);

  async function putFile(path: string, content: BodyInit): Promise<void> {
    await (await openCache()).put(`/${path}`, new Response(content));
  }

  return {
    writeFile: putFile,
    importFile: async (sourceUri, path) => putFile(path, await (await fetch(sourceUri)).blob()),
    async findFile(path) {
      const blob = await (await (await openCache()).match(`/${path}`))?.blob();
      return blob ? { uri: URL.createObjectURL(blob), blob } : null;
    },
    async removeFile(path) {
      await (await openCache()).delete(`/${path}`);
    },
    async removeDirectory(path) {
      const cache = await openCache();
      for (const request of await cache.keys()) {
        if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
      }
    },
    async removeAll() {
      await caches.delete(name);
    },
  };
}
