import { updateLastIntakeTime } from '../../etp/pass-queries.ts';
import type { PassFields } from '../../etp/pass-schemas.ts';
import { upsertPass } from '../../etp/pass-service.ts';
import type { RowValues } from '../parsing/row-formats.ts';
import { CellError } from '../row-errors.ts';
import type { Importer } from './types.ts';

function toPassFields(pass: RowValues<'passes'>): PassFields {
  if (pass.validUntil < pass.issuedAt) {
    // The UTC instant is not what the file shows, so the error quotes no value.
    throw new CellError('ENDS_BEFORE_START', { field: 'validUntil', value: '' });
  }
  return { ...pass, status: pass.status ?? undefined };
}

export const passImporter: Importer<'passes'> = {
  previewRow: (context, pass) => upsertPass(context, toPassFields(pass), { isDryRun: true }),
  applyRow: (context, pass) => upsertPass(context, toPassFields(pass)),
  completeImport: ({ database, now }) => updateLastIntakeTime(database, now),
};
