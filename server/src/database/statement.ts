import type Sqlite from 'better-sqlite3';

const PARAMETER_PATTERN = /@\w+/g;

type Row = Record<string, unknown>;

/**
 * A prepared statement. Its SQL names each parameter as `@name` and takes the values from an object: a boolean binds
 * as 0 or 1, and a missing value as NULL. Values cross into the native module as arrays, which is faster than objects.
 */
export class Statement {
  private readonly statement: Sqlite.Statement<unknown[], unknown[]>;
  private readonly parameterNames: string[];
  private readonly columnNames: string[];
  private readonly emptyRow: Row;

  constructor(connection: Sqlite.Database, sql: string) {
    this.parameterNames = (sql.match(PARAMETER_PATTERN) ?? []).map((parameter) => parameter.slice(1));
    this.statement = connection.prepare(sql.replace(PARAMETER_PATTERN, '?'));
    this.columnNames = this.statement.reader
      ? this.statement
          .raw()
          .columns()
          .map(({ name }) => name)
      : [];
    this.emptyRow = Object.fromEntries(this.columnNames.map((name) => [name, null]));
  }

  findRow(parameters: object): Row | undefined {
    const values = this.statement.get(this.toBindings(parameters));
    return values && this.toRow(values);
  }

  listRows(parameters: object): Row[] {
    return this.statement.all(this.toBindings(parameters)).map((values) => this.toRow(values));
  }

  run(parameters: object): number {
    return this.statement.run(this.toBindings(parameters)).changes;
  }

  private toBindings(parameters: object): unknown[] {
    return this.parameterNames.map((name) => {
      const value = (parameters as Row)[name];
      return typeof value === 'boolean' ? Number(value) : (value ?? null);
    });
  }

  private toRow(values: unknown[]): Row {
    // A copy already has the row's shape, so V8 adds no property to it.
    const row = { ...this.emptyRow };
    this.columnNames.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
}
