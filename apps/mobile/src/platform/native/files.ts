import type { FileDirectory, FileLocation, FileStore } from '@all-one/client';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

export const nativeFileStore: FileStore = {
  async copyFile(sourceUri, destination) {
    await new File(sourceUri).copy(getFile(destination), { overwrite: true });
  },
  async writeFile(destination, bytes) {
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`);
    temporaryFile.write(bytes);
    await temporaryFile.move(getFile(destination), { overwrite: true });
  },
  uploadFile(source, request) {
    return getFile(source).upload(request.url, {
      httpMethod: 'POST',
      uploadType: UploadType.BINARY_CONTENT,
      // A background session waits for a connection without failing, and the outbox must retry.
      sessionType: 'foreground',
      headers: request.headers,
      signal: request.signal,
      onProgress: ({ bytesSent, totalBytes }) => request.onProgress(bytesSent / totalBytes),
    });
  },
  findFileUri(location) {
    const file = getFile(location);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  listFileNames(directory) {
    const entries = ensureDirectory(directory).list();
    return Promise.resolve(entries.map((entry) => entry.name));
  },
  deleteFile(location) {
    const file = getFile(location);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};

function getFile({ directory, name }: FileLocation): File {
  return new File(ensureDirectory(directory), name);
}

/** Runs on every access, because the operating system can delete a cache directory at any time. */
function ensureDirectory(name: FileDirectory): Directory {
  const directory = new Directory(name === 'uploads' ? Paths.document : Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}
