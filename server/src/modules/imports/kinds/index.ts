import type { ImportKind } from '../../../domain/imports.ts';
import { ProblemError } from '../../../http/problems.ts';
import { createOfficeImporter } from './offices.ts';
import type { Importer } from './types.ts';

const IMPORTER_FACTORIES: { [Kind in ImportKind]?: () => Importer<Kind> } = { offices: createOfficeImporter };

export function createImporter<Kind extends ImportKind>(kind: Kind): Importer<Kind> {
  const importer = IMPORTER_FACTORIES[kind]?.();
  if (!importer) throw new ProblemError('NOT_FOUND', `No importer exists for ${kind}.`);
  return importer;
}
