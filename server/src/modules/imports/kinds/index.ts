import type { ImportKind } from '../../../domain/imports.ts';
import { balanceImporter, holidayImporter } from './leave.ts';
import { checkpostImporter, officeImporter, vehicleImporter } from './master-data.ts';
import { passImporter } from './passes.ts';
import type { Importer } from './types.ts';
import { UserImporter } from './users.ts';

const IMPORTER_FACTORIES: { [Kind in ImportKind]: () => Importer<Kind> } = {
  offices: () => officeImporter,
  checkposts: () => checkpostImporter,
  vehicles: () => vehicleImporter,
  users: () => new UserImporter(),
  holidays: () => holidayImporter,
  'leave-balances': () => balanceImporter,
  passes: () => passImporter,
};

export function createImporter<Kind extends ImportKind>(kind: Kind): Importer<Kind> {
  return IMPORTER_FACTORIES[kind]();
}
