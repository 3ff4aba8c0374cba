type Value = string | number | null;

/** The part of expo-sqlite's connection that the repository uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: Value[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: Value[]): Promise<Row[]>;
}

export async function inTransaction(
  db: Database,
  work: () => Promise<unknown>,
): Promise<void> {
  try {
    await db.execAsync('BEGIN');
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this would hide why.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
