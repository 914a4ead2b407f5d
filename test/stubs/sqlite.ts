import { pathToFileURL } from 'node:url';
import initSqlJs from 'sql.js';

/** As in expo-sqlite, execution steps once, and the statement stays active until read or finalized. */
function prepareStatement(client, source, openStatements) {
  const statement = client.prepare(source);
  openStatements.add(statement);

  function executeStatement(parameters, readRow) {
    statement.bind(parameters);
    const firstRow = statement.step() ? readRow() : null;
    return {
      changes: client.getRowsModified(),
      getFirstSync: () => firstRow,
      getAllSync() {
        if (!firstRow) return [];
        const rows = [firstRow];
        while (statement.step()) rows.push(readRow());
        return rows;
      },
    };
  }

  return {
    executeSync: (parameters) => executeStatement(parameters, () => statement.getAsObject()),
    executeForRawResultSync: (parameters) => executeStatement(parameters, () => statement.get()),
    finalizeSync() {
      openStatements.delete(statement);
      statement.free();
    },
  };
}

/** Stands in for expo-sqlite, on sql.js and the files of a file system stub. */
export async function createSqliteStub(fileSystem) {
  const sqlJs = await initSqlJs();
  const appClient = new sqlJs.Database();
  const openConnections = new Set();
  const openStatements = new Set();

  /** Emulates `VACUUM INTO ?`, because sql.js cannot write outside its own file system. */
  async function writeDatabaseCopy(_source, filePath) {
    const { href: uri } = pathToFileURL(filePath);
    if (fileSystem.files.has(uri)) throw new Error('output file already exists');
    fileSystem.files.set(uri, appClient.export());
    if (fileSystem.isDiskFull) throw new Error('database or disk is full');
  }

  function openFileClient(filePath) {
    return new sqlJs.Database(Uint8Array.from(fileSystem.files.get(pathToFileURL(filePath).href)));
  }

  async function openDatabaseAsync(databaseName, _options, directoryPath) {
    const client = directoryPath ? openFileClient(`${directoryPath}/${databaseName}`) : appClient;
    const connection = {
      closeAsync: async () => void openConnections.delete(connection),
      execAsync: async (source) => void client.exec(source),
      prepareSync: (source) => prepareStatement(client, source, openStatements),
      runAsync: writeDatabaseCopy,
    };
    openConnections.add(connection);
    return connection;
  }

  return { openConnections, openStatements, openDatabaseAsync: jest.fn(openDatabaseAsync) };
}
