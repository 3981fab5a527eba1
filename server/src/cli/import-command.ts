import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { SingleBar } from 'cli-progress';
import { Argument, type Command } from 'commander';
import { IMPORT_KINDS, MAX_IMPORT_BYTES, type ImportKind } from '../domain/imports.ts';
import type { UploadedFile } from '../http/route.ts';
import type { ImportResult } from '../modules/imports/schemas.ts';
import { importFile, type ImportProgress } from '../modules/imports/service.ts';
import { resolveArgumentPath } from './paths.ts';
import { runWithContext } from './run-command.ts';

async function loadFile(filePath: string): Promise<UploadedFile> {
  const absolutePath = resolveArgumentPath(filePath);
  const { size } = await stat(absolutePath);
  if (size > MAX_IMPORT_BYTES) throw new Error(`${filePath} has ${size} bytes; the limit is ${MAX_IMPORT_BYTES}.`);
  return { name: path.basename(filePath), content: await readFile(absolutePath) };
}

function printResult(result: ImportResult, isDryRun: boolean): void {
  if (result.ignoredColumns.length > 0) console.error(`Ignored columns: ${result.ignoredColumns.join(', ')}`);
  const counts = `${result.createdCount} created, ${result.updatedCount} updated, ${result.unchangedCount} unchanged`;
  console.log(isDryRun ? `Dry run, nothing saved: ${counts}` : counts);
}

async function runImportCommand(kind: ImportKind, filePath: string, options: { dryRun?: boolean }): Promise<void> {
  const isDryRun = options.dryRun ?? false;
  const file = await loadFile(filePath);
  // The bar is drawn on stderr, and only on a terminal.
  const progressBar = new SingleBar({ format: '{phase} [{bar}] {value}/{total} rows', clearOnComplete: true });
  function showProgress({ phase, processedRowCount, rowCount }: ImportProgress): void {
    progressBar.setTotal(rowCount);
    progressBar.update(processedRowCount, { phase });
  }
  await runWithContext(async (context) => {
    progressBar.start(1, 0, { phase: 'reading' });
    const result = await importFile(context, { kind, file, isDryRun, onProgress: showProgress }).finally(() =>
      progressBar.stop(),
    );
    printResult(result, isDryRun);
  });
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('Create and update records from a CSV or XLSX file')
    .addArgument(new Argument('<kind>', 'the kind of record').choices(IMPORT_KINDS))
    .argument('<file>', 'the file to read')
    .option('--dry-run', 'check the file and count the changes without saving')
    .action(runImportCommand);
}
