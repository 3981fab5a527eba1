import Sqlite from 'better-sqlite3';

/** The row form of `Entity`: SQLite returns its boolean fields as 0 or 1. */
export type StoredRow<Entity> = { [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key] };

interface CachedStatement {
  statement: Sqlite.Statement;
  parameterNames: string[];
}

/**
 * A SQLite connection with a statement cache. SQL names its parameters as `@name` and takes their values from an
 * object: a boolean binds as 0 or 1, and a missing value as NULL.
 */
export class Database {
  readonly connection: Sqlite.Database;
  private readonly statements = new Map<string, CachedStatement>();
  private readonly runImmediately: (operation: () => unknown) => unknown;
  private commitCallbacks: (() => void)[] = [];

  constructor(filePath: string) {
    this.connection = new Sqlite(filePath);
    this.connection.pragma('journal_mode = WAL');
    // An existing WAL file opens with synchronous=NORMAL, which can lose acknowledged writes in a power cut.
    this.connection.pragma('synchronous = FULL');
    this.connection.pragma('foreign_keys = ON');
    this.runImmediately = this.connection.transaction((operation: () => unknown) => operation()).immediate;
  }

  findRow<Row>(sql: string, parameters: object = {}): Row | undefined {
    const { statement, parameterNames } = this.prepareStatement(sql);
    return statement.get(toBindings(parameterNames, parameters)) as Row | undefined;
  }

  /** For a statement that always yields a row, such as an aggregate. */
  getRow<Row>(sql: string, parameters: object = {}): Row {
    const row = this.findRow<Row>(sql, parameters);
    if (row === undefined) throw new Error(`Expected a row from: ${sql}`);
    return row;
  }

  listRows<Row>(sql: string, parameters: object = {}): Row[] {
    const { statement, parameterNames } = this.prepareStatement(sql);
    return statement.all(toBindings(parameterNames, parameters)) as Row[];
  }

  /** Returns the number of changed rows. */
  run(sql: string, parameters: object = {}): number {
    const { statement, parameterNames } = this.prepareStatement(sql);
    return statement.run(toBindings(parameterNames, parameters)).changes;
  }

  /** Runs `operation` under BEGIN IMMEDIATE, or under a savepoint inside another transaction. */
  runInTransaction<Result>(operation: () => Result): Result {
    const callbackCount = this.commitCallbacks.length;
    let result: Result;
    try {
      result = this.runImmediately(operation) as Result;
    } catch (error) {
      this.commitCallbacks.length = callbackCount;
      throw error;
    }
    if (!this.connection.inTransaction) this.commitCallbacks.splice(0).forEach((callback) => callback());
    return result;
  }

  /** Runs `callback` once the current transaction commits, and never if it rolls back. */
  runAfterCommit(callback: () => void): void {
    if (this.connection.inTransaction) this.commitCallbacks.push(callback);
    else callback();
  }

  close(): void {
    this.connection.close();
  }

  private prepareStatement(sql: string): CachedStatement {
    let cachedStatement = this.statements.get(sql);
    if (!cachedStatement) {
      const parameterNames = [...new Set(sql.match(/(?<=@)\w+/g))];
      cachedStatement = { statement: this.connection.prepare(sql), parameterNames };
      this.statements.set(sql, cachedStatement);
    }
    return cachedStatement;
  }
}

function toBindings(parameterNames: string[], parameters: object): Record<string, unknown> {
  const bindings: Record<string, unknown> = {};
  for (const name of parameterNames) {
    const value = (parameters as Record<string, unknown>)[name];
    bindings[name] = typeof value === 'boolean' ? Number(value) : (value ?? null);
  }
  return bindings;
}
