/**
 * expo-sqlite on real SQLite, in memory. A test reads and empties the phone's files through `databases`.
 * Like the native module, it cannot delete a file that is open or missing, and a closed connection is of no use.
 */
jest.mock('expo-sqlite', () => {
  const Database = jest.requireActual('better-sqlite3');
  const databases = new Map();
  const connections = new WeakMap();

  async function openDatabaseAsync(name) {
    if (!databases.has(name)) databases.set(name, new Database(':memory:'));
    const database = databases.get(name);
    connections.set(database, (connections.get(database) ?? 0) + 1);
    let isOpen = true;
    const call =
      (task) =>
      async (...args) => {
        if (!isOpen) throw new Error('Access to closed resource');
        return task(...args);
      };
    const execAsync = call((source) => void database.exec(source));
    return {
      execAsync,
      runAsync: call((source, ...params) => database.prepare(source).run(...params)),
      getFirstAsync: call((source, ...params) => database.prepare(source).get(...params) ?? null),
      getAllAsync: call((source, ...params) => database.prepare(source).all(...params)),
      closeAsync: call(() => {
        isOpen = false;
        connections.set(database, connections.get(database) - 1);
      }),
      async withTransactionAsync(task) {
        try {
          await execAsync('BEGIN');
          await task();
          await execAsync('COMMIT');
        } catch (error) {
          await execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      },
    };
  }

  async function deleteDatabaseAsync(name) {
    if (!databases.has(name)) throw new Error(`Database '${name}' not found`);
    if (connections.get(databases.get(name)) > 0) throw new Error(`Unable to delete database '${name}' that is open`);
    databases.delete(name);
  }

  return { databases, openDatabaseAsync, deleteDatabaseAsync };
});
