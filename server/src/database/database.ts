import Sqlite from 'better-sqlite3';
import { Statement } from './statement.ts';

/** The row form of `Entity`: SQLite returns its boolean fields as 0 or 1. */
export type StoredRow<Entity> = { [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key] };

interface GroupedOperation {
  run(): void;
  reject(error: unknown): void;
}

/** A SQLite connection with a statement cache. `Statement` describes how parameters bind. */
export class Database {
  readonly connection: Sqlite.Database;
  private readonly statements = new Map<string, Statement>();
  private readonly transaction: Sqlite.Transaction<(operation: () => unknown) => unknown>;
  private readonly commitCallbacks: (() => void)[] = [];
  private readonly groupedOperations: GroupedOperation[] = [];

  constructor(filePath: string, options?: Sqlite.Options) {
    this.connection = new Sqlite(filePath, options);
    this.connection.pragma('journal_mode = WAL');
    // An existing WAL file opens with synchronous=NORMAL, which can lose acknowledged writes in a power cut.
    this.connection.pragma('synchronous = FULL');
    this.connection.pragma('foreign_keys = ON');
    // Savepoint journals would otherwise spill into temporary files.
    this.connection.pragma('temp_store = MEMORY');
    this.transaction = this.connection.transaction((operation: () => unknown) => operation());
  }

  findRow<Row>(sql: string, parameters: object = {}): Row | undefined {
    return this.prepareStatement(sql).findRow(parameters) as Row | undefined;
  }

  /** For a statement that always yields a row, such as an aggregate. */
  getRow<Row>(sql: string, parameters: object = {}): Row {
    const row = this.findRow<Row>(sql, parameters);
    if (row === undefined) throw new Error(`Expected a row from: ${sql}`);
    return row;
  }

  listRows<Row>(sql: string, parameters: object = {}): Row[] {
    return this.prepareStatement(sql).listRows(parameters) as Row[];
  }

  /** Returns the number of changed rows. */
  run(sql: string, parameters: object = {}): number {
    return this.prepareStatement(sql).run(parameters);
  }

  /** Runs `operation` under BEGIN IMMEDIATE, or under a savepoint inside another transaction. */
  runInTransaction<Result>(operation: () => Result): Result {
    const callbackCount = this.commitCallbacks.length;
    let result: Result;
    try {
      result = this.transaction.immediate(operation) as Result;
    } catch (error) {
      this.commitCallbacks.length = callbackCount;
      throw error;
    }
    if (!this.connection.inTransaction) this.commitCallbacks.splice(0).forEach((callback) => callback());
    return result;
  }

  /** Runs the reads of `operation` on one state of the database, without blocking writers. */
  runInSnapshot<Result>(operation: () => Result): Result {
    return this.transaction.deferred(operation) as Result;
  }

  /**
   * Runs `operation` under a savepoint, in one transaction with the others of this turn of the event loop, so that they
   * share one sync of the disk. Resolves after the commit.
   */
  runInGroupCommit<Result>(operation: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run = (): void => {
        const result = operation();
        this.runAfterCommit(() => resolve(result));
      };
      if (this.groupedOperations.push({ run, reject }) === 1) setImmediate(() => this.commitGroup());
    });
  }

  /** Runs `callback` once the current transaction commits, and never if it rolls back. */
  runAfterCommit(callback: () => void): void {
    if (this.connection.inTransaction) this.commitCallbacks.push(callback);
    else callback();
  }

  close(): void {
    this.connection.close();
  }

  private commitGroup(): void {
    const operations = this.groupedOperations.splice(0);
    try {
      this.runInTransaction(() => {
        for (const { run, reject } of operations) {
          try {
            this.runInTransaction(run);
          } catch (error) {
            // A full disk makes SQLite roll back the whole transaction, not only the savepoint.
            if (!this.connection.inTransaction) throw error;
            reject(error);
          }
        }
      });
    } catch (error) {
      for (const { reject } of operations) reject(error);
    }
  }

  private prepareStatement(sql: string): Statement {
    let statement = this.statements.get(sql);
    if (!statement) {
      statement = new Statement(this.connection, sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }
}
