import { describe, expect, it } from 'vitest';
import { readCode, readText } from '../../src/modules/imports/parsing/cells.ts';
import { readRoles } from '../../src/modules/imports/parsing/choices.ts';
import { readDate, readEndInstant, readStartInstant } from '../../src/modules/imports/parsing/dates.ts';
import { readNumber } from '../../src/modules/imports/parsing/numbers.ts';

const ZONE = 'Asia/Kolkata';

function getCause(read: () => unknown) {
  try {
    return read();
  } catch (error) {
    return error.cause;
  }
}

describe('dates', () => {
  it.each([
    '2027-01-26',
    '2027/1/26',
    '20270126',
    '26/01/2027',
    '26-1-27',
    '26.01.2027',
    '26-Jan-27',
    '26th January, 2027',
    'Tuesday, January 26, 2027',
    'Tue 26.01.27',
    '२६ जनवरी २०२७',
    '2027-01-26 00:00:00',
    '2027-01-25T18:30:00Z',
    '46413',
    46413,
    new Date('2027-01-26T00:00:00Z'),
  ])('reads %s as 26 January 2027', (cell) => {
    expect(readDate(cell, ZONE)).toBe('2027-01-26');
  });

  it('reads the day first', () => {
    expect(readDate('01/02/2027', ZONE)).toBe('2027-02-01');
  });

  it('names a month-first date as the cause', () => {
    expect(getCause(() => readDate('01/26/2027', ZONE))).toBe('MONTH_FIRST_DATE');
  });

  it.each(['29/02/2027', '26 January', '2027', 'soon', '26/01/2027 25:00', '26/01/0027', '26-28/01/2027'])(
    'refuses %s',
    (cell) => {
      expect(getCause(() => readDate(cell, ZONE))).toBe('INVALID_DATE');
    },
  );

  it.each([
    '26/01/2027 14:30',
    '26.01.2027 14.30',
    '26 Jan 2027, 2:30 pm',
    '2027-01-26T14:30:00.000+05:30',
    '2027-01-26 09:00:00 UTC',
    new Date('2027-01-26T14:29:59.999Z'),
  ])('reads %s as 09:00 UTC', (cell) => {
    expect(readEndInstant(cell, ZONE)).toBe('2027-01-26T09:00:00.000Z');
  });

  it('reads 12:15 AM as just after midnight', () => {
    expect(readStartInstant('26/01/2027 12:15 AM', ZONE)).toBe('2027-01-25T18:45:00.000Z');
  });

  it('reads a start without a time as the start of the day', () => {
    expect(readStartInstant('26/01/2027', ZONE)).toBe('2027-01-25T18:30:00.000Z');
  });

  it('reads an end without a time as the end of the day', () => {
    expect(readEndInstant('26/01/2027', ZONE)).toBe('2027-01-26T18:29:59.999Z');
  });
});

describe('numbers', () => {
  it.each([
    ['13.75', 13.75],
    ['13,75', 13.75],
    ['१३.७५', 13.75],
    ['0,375', 0.375],
    ['1,375.5', 1375.5],
    ['1.375,5', 1375.5],
    ['1,23,456', 123456],
    ['−3', -3],
    ['2.458E+01', 24.58],
    [20.400000000000002, 20.4],
    ['1,375', 'AMBIGUOUS_NUMBER'],
    ['12 13', 'INVALID_NUMBER'],
  ])('reads %s as %s', (cell, expected) => {
    expect(getCause(() => readNumber(cell))).toBe(expected);
  });
});

describe('codes', () => {
  it.each([
    ['1912027011000012345', '1912027011000012345'],
    ['="007"', '007'],
    ["'007", '007'],
    ['dgm-१२\u200B', 'DGM-12'],
    [999999999999999, '999999999999999'],
    ['DGM–12', 'DGM-12'],
    ['10420.0', '10420'],
    ['1912027011000012288.0', 'ROUNDED_NUMBER'],
    ['1.91E+18', 'ROUNDED_NUMBER'],
    [1e15, 'ROUNDED_NUMBER'],
    [new Date('2027-01-02'), 'UNEXPECTED_DATE'],
  ])('reads %s as %s', (cell, expected) => {
    expect(getCause(() => readCode(cell))).toBe(expected);
  });
});

describe('text', () => {
  it.each([
    [' Asha\u00A0 Verma\n', 'Asha Verma'],
    ['=1+1', '=1+1'],
    ['??? ?????', 'GARBLED_TEXT'],
    ['à¤†à¤¶à¤¾', 'GARBLED_TEXT'],
    ['\u001B[32mAsha', 'GARBLED_TEXT'],
    ['#N/A', 'FORMULA_ERROR'],
  ])('reads %j as %s', (cell, expected) => {
    expect(getCause(() => readText(cell))).toBe(expected);
  });

  it.each(['employee, checkpost', 'Employee / Checkpost operator', 'employee checkpost', 'कर्मचारी और चेकपोस्ट'])(
    'reads the roles in %s',
    (cell) => {
      expect(readRoles(cell)).toEqual(['employee', 'checkpost']);
    },
  );
});
