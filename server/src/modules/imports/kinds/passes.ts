import { upsertPasses } from '../../etp/pass-service.ts';
import { CellError } from '../row-errors.ts';
import type { Importer } from './types.ts';

export const passImporter: Importer<'passes'> = {
  applyRow(context, pass) {
    if (pass.validUntil < pass.issuedAt) {
      // The UTC instant is not what the file shows, so the error quotes no value.
      throw new CellError('ENDS_BEFORE_START', { field: 'validUntil', value: '' });
    }
    const { createdCount, updatedCount } = upsertPasses(context, [{ ...pass, status: pass.status ?? undefined }]);
    if (createdCount > 0) return 'created';
    return updatedCount > 0 ? 'updated' : 'unchanged';
  },
};
