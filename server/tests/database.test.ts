import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { Database } from '../src/database/database.ts';
import { applyMigrations } from '../src/database/migrations.ts';
import { createTemporaryDirectory } from './support/test-server.ts';

function writeMigrations(files: Record<string, string>) {
  const directory = createTemporaryDirectory();
  for (const [name, sql] of Object.entries(files)) writeFileSync(path.join(directory, name), sql);
  return directory;
}

it('reopens an existing file with synchronous=FULL', () => {
  const filePath = path.join(createTemporaryDirectory(), 'test.db');
  new Database(filePath).close();

  expect(new Database(filePath).getRow('PRAGMA synchronous')).toEqual({ synchronous: 2 });
});

it('drops the commit callbacks of a transaction that rolls back', () => {
  const database = new Database(':memory:');
  const callback = vi.fn();

  expect(() =>
    database.runInTransaction(() => {
      database.runAfterCommit(callback);
      throw new Error('rollback');
    }),
  ).toThrow('rollback');
  database.runInTransaction(() => undefined);

  expect(callback).not.toHaveBeenCalled();
});

it('leaves the database as it was when a migration fails', () => {
  const database = new Database(':memory:');
  const firstMigration = { '001.sql': 'CREATE TABLE first (id)' };
  applyMigrations(database, writeMigrations(firstMigration));

  expect(() =>
    applyMigrations(database, writeMigrations({ ...firstMigration, '002.sql': 'CREATE TABLE second (id); NOT SQL' })),
  ).toThrow('syntax error');

  expect(database.listRows("SELECT name FROM sqlite_schema WHERE type = 'table'")).toEqual([
    { name: 'migrations' },
    { name: 'first' },
  ]);
});

it('refuses a database from a newer release', () => {
  const database = new Database(':memory:');
  applyMigrations(database, writeMigrations({ '001.sql': 'SELECT 1' }));

  expect(() => applyMigrations(database, writeMigrations({}))).toThrow('needs a newer server release');
});

it('commits the other operations of a group when one of them fails', async () => {
  const database = new Database(':memory:');
  database.run('CREATE TABLE numbers (value INTEGER UNIQUE)');
  const insertValues = (values) =>
    database.runInGroupCommit(() =>
      values.map((value) => database.run('INSERT INTO numbers VALUES (@value)', { value })),
    );

  const results = await Promise.allSettled([[1], [2, 1], [3]].map(insertValues));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(database.listRows('SELECT value FROM numbers')).toEqual([{ value: 1 }, { value: 3 }]);
});

it('acknowledges no operation of a group whose commit fails', async () => {
  const database = new Database(':memory:');
  database.run('CREATE TABLE nodes (id INTEGER PRIMARY KEY, parent_id REFERENCES nodes DEFERRABLE INITIALLY DEFERRED)');
  const insertNode = (parentId) =>
    database.runInGroupCommit(() => database.run('INSERT INTO nodes (parent_id) VALUES (@parentId)', { parentId }));

  const results = await Promise.allSettled([null, 99].map(insertNode));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
