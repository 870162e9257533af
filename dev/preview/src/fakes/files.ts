import type { FileLocation, FileStore } from '@all-one/client';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { getDeviceKey } from '../parameters';
import { uploadBlob } from './upload-blob';

/** Keeps files as blobs in IndexedDB. A file's URI is an object URL. */
export function createFakeFileStore(): FileStore {
  const store = createStore(getDeviceKey('files'), 'blobs');
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(path);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    revokeObjectUrl(path);
  }

  return {
    async copyFile(sourceUri, destination) {
      const response = await fetch(sourceUri);
      await writeBlob(getPath(destination), await response.blob());
    },
    writeFile: (destination, bytes) => writeBlob(getPath(destination), new Blob([bytes])),
    async uploadFile(source, request) {
      const blob = await get<Blob>(getPath(source), store);
      if (!blob) throw new Error(`No file exists at path=${getPath(source)}`);
      return uploadBlob(blob, request);
    },
    async findFileUri(location) {
      const path = getPath(location);
      const blob = await get<Blob>(path, store);
      if (!blob) return null;

      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async listFileNames(directory) {
      const prefix = getPath({ directory, name: '' });
      const paths = await keys<string>(store);
      return paths
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },
    async deleteFile(location) {
      await del(getPath(location), store);
      revokeObjectUrl(getPath(location));
    },
  };
}

function getPath({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}
