import { describe, expect, it } from 'vitest';
import { countLeaveDays, listLeaveCharges, listLeaveDays } from '../../src/domain/leave.ts';

describe('leave day count', () => {
  it('excludes a holiday', () => {
    expect(countLeaveDays({ startDate: '2027-02-08', endDate: '2027-02-12', holidayDates: ['2027-02-10'] })).toBe(4);
  });

  it('counts a Saturday and explains the other dates', () => {
    expect(listLeaveDays({ startDate: '2027-02-13', endDate: '2027-02-15', holidayDates: ['2027-02-15'] })).toEqual([
      { date: '2027-02-13', kind: 'working', days: 1 },
      { date: '2027-02-14', kind: 'sunday', days: 0 },
      { date: '2027-02-15', kind: 'holiday', days: 0 },
    ]);
  });

  it('excludes a holiday on a Sunday once', () => {
    expect(countLeaveDays({ startDate: '2027-02-13', endDate: '2027-02-15', holidayDates: ['2027-02-14'] })).toBe(2);
  });

  it('counts a half day as 0.5', () => {
    expect(countLeaveDays({ startDate: '2027-02-08', endDate: '2027-02-08', halfDay: true, holidayDates: [] })).toBe(
      0.5,
    );
  });

  it('includes 29 February of a leap year', () => {
    expect(countLeaveDays({ startDate: '2028-02-28', endDate: '2028-03-01', holidayDates: [] })).toBe(3);
  });

  it('charges nothing to a year without a working day', () => {
    expect(listLeaveCharges({ startDate: '2026-12-31', endDate: '2027-01-01', holidayDates: ['2027-01-01'] })).toEqual([
      { year: 2026, days: 1 },
    ]);
  });
});
