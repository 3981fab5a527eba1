import { findOfficeByName } from '../../offices/queries.ts';
import { ensureOffice, updateOffice } from '../../offices/service.ts';
import { updateIfChanged } from './records.ts';
import type { Importer } from './types.ts';

export function createOfficeImporter(): Importer<'offices'> {
  return {
    applyRow(context, { name, ...fields }) {
      const office = findOfficeByName(context.database, name);
      if (office) return updateIfChanged(office, fields, (changes) => updateOffice(context, office.id, changes));
      ensureOffice(context, { name, ...fields });
      return 'created';
    },
  };
}
