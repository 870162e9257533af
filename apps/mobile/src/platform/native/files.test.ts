import { nativeFileStore } from './files';

const BYTES = new Uint8Array([1, 2, 3]);

it('finds a file after writing it', async () => {
  const location = { directory: 'downloads', name: 'written.jpg' };

  await nativeFileStore.writeFile(location, BYTES);

  expect(await nativeFileStore.findFileUri(location)).toMatch(/cache\/downloads\/written\.jpg$/);
});

it('copies a file into the uploads directory', async () => {
  const source = { directory: 'downloads', name: 'source.jpg' };
  await nativeFileStore.writeFile(source, BYTES);

  await nativeFileStore.copyFile(await nativeFileStore.findFileUri(source), {
    directory: 'uploads',
    name: 'copy.jpg',
  });

  expect(await nativeFileStore.listFileNames('uploads')).toEqual(['copy.jpg']);
});

it('does not find a deleted file', async () => {
  const location = { directory: 'downloads', name: 'deleted.jpg' };
  await nativeFileStore.writeFile(location, BYTES);

  await nativeFileStore.deleteFile(location);

  expect(await nativeFileStore.findFileUri(location)).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  const deletion = nativeFileStore.deleteFile({ directory: 'downloads', name: 'missing.jpg' });

  await expect(deletion).resolves.toBeUndefined();
});
