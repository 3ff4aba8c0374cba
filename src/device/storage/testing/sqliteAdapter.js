import Sqlite from 'better-sqlite3';

/** Real SQLite behind the calls that expo-sqlite offers. `sqlite` is the connection. */
export function openSqlite(file = ':memory:') {
  const sqlite = new Sqlite(file);
  // As on a phone: the app has to turn them on.
  sqlite.pragma('foreign_keys = OFF');
  return {
    sqlite,
    execAsync: async sql => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(params),
    getAllAsync: async (sql, params) => sqlite.prepare(sql).all(params),
  };
}
