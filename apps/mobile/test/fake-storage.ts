import type { FileLocation, FileStore, SecureStorage } from '@all-one/client';

export function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/** Tracks which files exist. No component reads a file's content. */
export function createFakeFileStore(): FileStore {
  const fileNames = { uploads: new Set<string>(), downloads: new Set<string>() };

  async function addFile({ directory, name }: FileLocation) {
    fileNames[directory].add(name);
  }

  return {
    copyFile: (_sourceUri, destination) => addFile(destination),
    writeFile: addFile,
    async uploadFile(source, { url, headers }) {
      const response = await fetch(url, { method: 'POST', headers, body: source.name });
      return { status: response.status, body: await response.text() };
    },
    findFileUri: async ({ directory, name }) =>
      fileNames[directory].has(name) ? `file:///${directory}/${name}` : null,
    listFileNames: async (directory) => [...fileNames[directory]],
    deleteFile: async ({ directory, name }) => void fileNames[directory].delete(name),
  };
}
