import { ROLES, type Role } from '../../auth/permissions.ts';
import { passStatusSchema } from '../../etp/pass-schemas.ts';
import { CellError } from '../row-errors.ts';
import { readText, toKeyword, type Cell } from './cells.ts';

type PassStatus = (typeof passStatusSchema.options)[number];

const ROLE_ALIASES: Record<Role, string[]> = {
  employee: ['कर्मचारी'],
  driver: ['चालक', 'ड्राइवर'],
  official: ['अधिकारी'],
  checkpost: ['checkpostoperator', 'चेकपोस्ट', 'चेकपोस्टऑपरेटर'],
  admin: ['administrator', 'प्रशासक'],
};

function findRole(name: string): Role | undefined {
  const keyword = toKeyword(name);
  return ROLES.find((role) => role === keyword || ROLE_ALIASES[role].includes(keyword));
}

/** Reads role names separated by punctuation, "and" or spaces. */
export function readRoles(cell: Cell): Role[] {
  return readText(cell)
    .split(/[,;|/+&]| and | और /i)
    .filter((name) => name.trim() !== '')
    .flatMap((name) => (findRole(name) ? [name] : name.trim().split(' ')))
    .map((name) => {
      const role = findRole(name);
      if (!role) throw new CellError('UNKNOWN_ROLE');
      return role;
    });
}

export function readPassStatus(cell: Cell): PassStatus {
  const keyword = toKeyword(readText(cell)).replace('canceled', 'cancelled');
  const status = passStatusSchema.options.find((option) => option.toLowerCase() === keyword);
  if (!status) throw new CellError('UNKNOWN_STATUS');
  return status;
}
