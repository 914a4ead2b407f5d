import { createFileSystemStub } from '../../../test/stubs/fileSystem';
import { createFileSharing } from './fileSharing';

function createFixture() {
  const fileSystem = createFileSystemStub();
  const shareAsync = jest.fn(async () => {});
  return { fileSharing: createFileSharing(fileSystem, { shareAsync }), fileSystem, shareAsync };
}

test('replaces an earlier file with the same name', async () => {
  const { fileSharing, fileSystem } = createFixture();
  await fileSharing.writeTextFile('rides.csv', 'first');

  const uri = await fileSharing.writeTextFile('rides.csv', 'second');

  expect([...fileSystem.files]).toEqual([[uri, 'second']]);
});

test('rejects a write when the disk is full', async () => {
  const { fileSharing, fileSystem } = createFixture();
  fileSystem.isDiskFull = true;

  await expect(fileSharing.writeTextFile('rides.csv', '')).rejects.toThrow('No space left');
});

test('shares a file with the MIME type of its format', async () => {
  const { fileSharing, shareAsync } = createFixture();

  await fileSharing.shareFile('file:///rides.csv', 'csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///rides.csv', { mimeType: 'text/csv' });
});

describe('deleteCachedFile', () => {
  test('deletes the file, and ignores a repeated call', async () => {
    const { fileSharing, fileSystem } = createFixture();
    const uri = await fileSharing.writeTextFile('rides.csv', 'export');

    await fileSharing.deleteCachedFile(uri);
    await fileSharing.deleteCachedFile(uri);

    expect([...fileSystem.files.keys()]).toEqual([]);
  });

  test("keeps the rider's own file", async () => {
    const { fileSharing, fileSystem } = createFixture();
    const uri = 'content://downloads/document/7';
    fileSystem.files.set(uri, 'content');

    await fileSharing.deleteCachedFile(uri);

    expect([...fileSystem.files.keys()]).toEqual([uri]);
  });
});

test("deletes exports and expo-print's output, and no other cached file", async () => {
  const { fileSharing, fileSystem } = createFixture();
  await fileSharing.writeTextFile('rides.csv', 'export');
  fileSystem.files.set(`${fileSystem.Paths.cache.uri}/Print/1.pdf`, 'report');
  fileSystem.files.set(`${fileSystem.Paths.cache.uri}/font.ttf`, 'font');

  await fileSharing.deleteCachedFiles();

  expect([...fileSystem.files.values()]).toEqual(['font']);
});

test('resolves a deletion when nothing is cached', async () => {
  await expect(createFixture().fileSharing.deleteCachedFiles()).resolves.toBeUndefined();
});
