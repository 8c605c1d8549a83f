import { appendFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteDialect } from 'kysely';
import { LruMap } from 'toad-cache';

const CACHED_STATEMENTS = 200;

const fileIn = (dataDir) => join(dataDir, 'relay.sqlite');
export const hasDatabase = (dataDir) => existsSync(fileIn(dataDir));

/** When two processes switch a new file at once, SQLite refuses one instead of making it wait. */
async function switchToWal(sqlite, triesLeft = 20) {
  try {
    sqlite.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || !triesLeft) throw error;
    await sleep(50);
    await switchToWal(sqlite, triesLeft - 1);
  }
}

async function openSqlite(dataDir) {
  const file = dataDir && fileIn(dataDir);
  // SQLite would create the file readable by all. Its log files inherit this mode.
  if (file && !existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  const sqlite = new Sqlite(file || ':memory:');
  await switchToWal(sqlite);
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}

/** Kysely prepares a statement for every query; this hands it the one from last time. */
function withStatementCache(sqlite) {
  const statements = new LruMap(CACHED_STATEMENTS);
  return {
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
    prepare(sql) {
      let statement = statements.get(sql);
      if (!statement) statements.set(sql, (statement = sqlite.prepare(sql)));
      return statement;
    },
  };
}

/** A migrated database in `dataDir`, or in memory without one. */
export async function openDatabase({ dataDir, migrations }) {
  const sqlite = await openSqlite(dataDir);
  const db = new Kysely({ dialect: new SqliteDialect({ database: withStatementCache(sqlite) }) });
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    allowUnorderedMigrations: true,
  });
  // On SQLite, Kysely neither locks out another process nor undoes a half-run migration.
  sqlite.exec('begin immediate');
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  sqlite.exec('commit');
  return db;
}
