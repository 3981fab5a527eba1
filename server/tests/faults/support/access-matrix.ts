import { readFileSync } from 'node:fs';

/** The callers of the world, in the order of the columns in access-matrix.txt. */
export const CALLER_NAMES = [
  'anonymous',
  'apiKey',
  'deactivated',
  'temporary',
  'employee',
  'otherEmployee',
  'driver',
  'otherDriver',
  'operator',
  'otherOperator',
  'official',
  'colleague',
  'otherOfficial',
  'statewide',
  'admin',
];

function parseRow(line: string) {
  const [example, cells] = line.split('|').map((text) => text.trim());
  const statuses = cells.split(/\s+/).map((cell) => (cell === '-' ? 403 : Number(cell)));
  const allowedCallerNames = CALLER_NAMES.filter((_name, index) => statuses[index] < 300);
  return { example, operationId: example.split(' ')[0], statuses, allowedCallerNames };
}

export const ACCESS_MATRIX = readFileSync(new URL('../access-matrix.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line !== '' && !line.startsWith('#'))
  .map(parseRow);
