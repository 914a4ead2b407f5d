import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { createFileSystemStub } from '../../../test/stubs/fileSystem';
import { createSqliteStub } from '../../../test/stubs/sqlite';
import { deleteCachedFiles } from '../files/cacheFiles';
import { createBackupStorage } from './backupStorage';
import { openAppConnection } from './connection';

const ANDROID_URI = 'content://downloads/document/7';
const IOS_URI = 'file:///tmp/Inbox/rides.backup';

async function createFixture(pickedUri = ANDROID_URI) {
  const fileSystem = createFileSystemStub();
  const sqlite = await createSqliteStub(fileSystem);
  const appConnection = await openAppConnection(sqlite);
  await appConnection.execAsync("CREATE TABLE notes AS SELECT 'Windy' AS note");
  const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));
  const storage = createBackupStorage({
    createUuid: randomUUID,
    documentPicker: { getDocumentAsync },
    fileSystem,
    isPickedFileTemporary: pickedUri === IOS_URI,
    sqlite,
  });

  function pickContent(content, size = content.length) {
    fileSystem.files.set(pickedUri, content);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: pickedUri, name: 'rides.backup', size }],
    });
    return storage.pickFile();
  }

  async function pickBackup() {
    const content = fileSystem.files.get(await storage.writeBackupFile('rides.backup'));
    deleteCachedFiles(fileSystem);
    return pickContent(content);
  }

  const listFileUris = () => [...fileSystem.files.keys()];
  return {
    appConnection,
    fileSystem,
    getDocumentAsync,
    listFileUris,
    pickBackup,
    pickContent,
    sqlite,
    storage,
  };
}

describe('writeBackupFile', () => {
  test('replaces an earlier backup with the same name', async () => {
    const { listFileUris, storage } = await createFixture();
    await storage.writeBackupFile('rides.backup');

    const uri = await storage.writeBackupFile('rides.backup');

    expect(listFileUris()).toEqual([uri]);
  });

  test('uses and closes a connection of its own', async () => {
    const { appConnection, sqlite, storage } = await createFixture();

    await storage.writeBackupFile('rides.backup');

    expect(sqlite.openDatabaseAsync).toHaveBeenLastCalledWith('rides.db', {
      useNewConnection: true,
    });
    expect([...sqlite.openConnections]).toEqual([appConnection]);
  });

  test('deletes the partial file when the disk is full', async () => {
    const { fileSystem, listFileUris, storage } = await createFixture();
    fileSystem.isDiskFull = true;

    await expect(storage.writeBackupFile('rides.backup')).rejects.toThrow('disk is full');
    expect(listFileUris()).toEqual([]);
  });
});

describe('pickFile', () => {
  test('resolves to null on cancel', async () => {
    const { storage } = await createFixture();

    expect(await storage.pickFile()).toBeNull();
  });

  test('reports the size of a 3 GB file', async () => {
    const { pickContent } = await createFixture();

    const file = await pickContent('content', 3e9);

    expect(file).toEqual({ uri: ANDROID_URI, name: 'rides.backup', sizeBytes: 3e9 });
  });

  test('does not copy the file', async () => {
    const { getDocumentAsync, listFileUris, pickContent } = await createFixture();

    await pickContent('content', 3e9);

    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
    expect(listFileUris()).toEqual([ANDROID_URI]);
  });

  test('reads the size from the file when the picker reports none', async () => {
    const { pickContent } = await createFixture();

    expect(await pickContent('12345', null)).toMatchObject({ sizeBytes: 5 });
  });

  test("moves iOS's temporary copy to where deleteCachedFiles deletes it", async () => {
    const { fileSystem, listFileUris, pickContent } = await createFixture(IOS_URI);
    await pickContent('content');

    deleteCachedFiles(fileSystem);

    expect(listFileUris()).toEqual([]);
  });
});

describe.each([
  ['Android', ANDROID_URI, [ANDROID_URI]],
  ['iOS', IOS_URI, []],
])('openDatabaseCopy on %s', (_platform, pickedUri, expectedRemainingUris) => {
  test('reads the rows of a backup', async () => {
    const { pickBackup, storage } = await createFixture(pickedUri);

    const { database } = await storage.openDatabaseCopy(await pickBackup());

    expect(database.all(sql`SELECT note FROM notes`)).toEqual([{ note: 'Windy' }]);
  });

  test('reports the 100-byte header and the size of the copy', async () => {
    const { pickBackup, storage } = await createFixture(pickedUri);

    const { header, sizeBytes } = await storage.openDatabaseCopy(await pickBackup());

    expect(Buffer.from(header).toString('latin1')).toMatch(/^SQLite format 3.{85}$/s);
    expect(sizeBytes).toBe(8192);
  });

  test('makes queries throw for a file that is not a database', async () => {
    const { pickContent, storage } = await createFixture(pickedUri);

    const { database } = await storage.openDatabaseCopy(await pickContent(Buffer.alloc(4096, 'x')));

    expect(() => database.all(sql`SELECT note FROM notes`)).toThrow('not a database');
  });

  test('leaves no copy after close', async () => {
    const { listFileUris, pickBackup, storage } = await createFixture(pickedUri);
    const copy = await storage.openDatabaseCopy(await pickBackup());

    await copy.close();

    expect(listFileUris()).toEqual(expectedRemainingUris);
  });

  test('leaves no copy when opening fails', async () => {
    const { listFileUris, pickBackup, sqlite, storage } = await createFixture(pickedUri);
    const file = await pickBackup();
    sqlite.openDatabaseAsync.mockRejectedValue(new Error('Could not open database'));

    await expect(storage.openDatabaseCopy(file)).rejects.toThrow('Could not open database');
    expect(listFileUris()).toEqual(expectedRemainingUris);
  });
});
