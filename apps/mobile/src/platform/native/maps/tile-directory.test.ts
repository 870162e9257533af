import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import { extractTiles, getTileUrlTemplate } from './tile-directory';

const TILE_BYTES = new Uint8Array([1, 2, 3]);
const ARCHIVE = zipSync({ '0/0/0.png': TILE_BYTES, '1/0/1.png': TILE_BYTES });

function mockBundledArchive(hash: string, bytes = ARCHIVE) {
  const file = new File(Paths.cache, `${hash}.zip`);
  file.write(bytes);
  const asset = { hash, downloadAsync: jest.fn().mockResolvedValue({ localUri: file.uri }) };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  return asset;
}

function getTileFile(path: string) {
  return new File(getTileUrlTemplate('light').replace('{z}/{x}/{y}', path));
}

it('extracts each tile to the address that the URL template gives', async () => {
  mockBundledArchive('extracted');

  await extractTiles('light');

  expect(await getTileFile('1/0/1').bytes()).toEqual(TILE_BYTES);
});

it('extracts an archive only once', async () => {
  const asset = mockBundledArchive('repeated');

  await extractTiles('light');
  await extractTiles('light');

  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

it('shares one extraction between concurrent callers', async () => {
  const asset = mockBundledArchive('concurrent');

  await Promise.all([extractTiles('light'), extractTiles('light')]);

  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

it('extracts again after the system has deleted tiles', async () => {
  mockBundledArchive('evicted');
  await extractTiles('light');
  getTileFile('0/0/0').delete();

  await extractTiles('light');

  expect(getTileFile('0/0/0').exists).toBe(true);
});

it('deletes the tiles of an earlier release', async () => {
  mockBundledArchive('earlier');
  await extractTiles('light');
  const earlierTile = getTileFile('0/0/0');
  mockBundledArchive('later');

  await extractTiles('light');

  expect(earlierTile.exists).toBe(false);
});

it('rejects for a damaged archive', async () => {
  mockBundledArchive('damaged', ARCHIVE.slice(0, 40));

  await expect(extractTiles('light')).rejects.toThrow('invalid zip data');
});
