import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

import {deleteFile, deleteStalePhotos, readPhoto} from './files';

const CONTAINER_URI = 'file:///var/mobile/Application/A1';
const CACHE_URI = `${CONTAINER_URI}/Library/Caches`;
const TMP_URI = `${CONTAINER_URI}/tmp`;

function createFile(uri, content = 'photo') {
  const file = new File(uri);
  file.parentDirectory.create({intermediates: true, idempotent: true});
  file.write(content);
  return file;
}

beforeEach(() => {
  jest.spyOn(Paths, 'cache', 'get').mockReturnValue(new Directory(CACHE_URI));
  new Directory(TMP_URI).create({intermediates: true, idempotent: true});
});

afterEach(() => jest.restoreAllMocks());

describe('deleteFile', () => {
  test('deletes a file in the cache directory', async () => {
    const file = createFile(`${CACHE_URI}/a.jpg`);

    await deleteFile(file.uri);

    expect(file.exists).toBe(false);
  });

  test.each([
    `${TMP_URI}/a.jpg`,
    'file:///private/var/mobile/Application/A1/tmp/a.jpg',
  ])('deletes %s on iOS', async uri => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const file = createFile(uri);

    await deleteFile(uri);

    expect(file.exists).toBe(false);
  });

  test.each([
    'file:///storage/emulated/0/DCIM/a.jpg',
    `${CONTAINER_URI}/Documents/a.jpg`,
    `${CACHE_URI}/../../Documents/a.jpg`,
    'file:///var/mobile/Application/B2/tmp/a.jpg',
  ])('keeps %s', async uri => {
    const file = createFile(uri);

    await deleteFile(uri);

    expect(file.exists).toBe(true);
  });

  test.each([
    `${CACHE_URI}/missing.jpg`,
    'content://media/images/1',
    undefined,
  ])('resolves for %s', async uri => {
    await expect(deleteFile(uri)).resolves.toBeUndefined();
  });
});

describe('deleteStalePhotos', () => {
  test('deletes a stale photo in the cache directory', async () => {
    const file = createFile(`${CACHE_URI}/VisionCamera_1.jpg`);

    await deleteStalePhotos();

    expect(file.exists).toBe(false);
  });

  test.each(['state.db', 'image_cache/product.jpg'])(
    'keeps %s',
    async relativePath => {
      const file = createFile(`${CACHE_URI}/${relativePath}`);

      await deleteStalePhotos();

      expect(file.exists).toBe(true);
    },
  );
});

test('readPhoto returns the bytes as a data URI', async () => {
  const {uri} = createFile(`${CACHE_URI}/a.jpg`, 'photo');

  expect(await readPhoto({uri})).toEqual({
    uri: `data:image/jpeg;base64,${btoa('photo')}`,
  });
});
