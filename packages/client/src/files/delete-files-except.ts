import type { FileDirectory, FileStore } from '../platform';

export async function deleteFilesExcept(
  files: FileStore,
  directory: FileDirectory,
  retainedNames: string[],
): Promise<void> {
  const retainedNameSet = new Set(retainedNames);
  for (const name of await files.listFileNames(directory)) {
    if (!retainedNameSet.has(name)) await files.deleteFile({ directory, name });
  }
}
