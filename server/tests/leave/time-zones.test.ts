import { describe, expect, it, onTestFinished } from 'vitest';
import { countLeaveDays } from '../../src/domain/leave.ts';
import { startLeaveOffice } from '../support/leave.ts';

const HOST_OFFSETS = [
  ['UTC', 0],
  ['Asia/Kolkata', -330],
  ['America/Los_Angeles', 480],
] as const;

// Monday 8 to Monday 15 March 2027 holds a Sunday, on which Los Angeles starts daylight saving time.
const PERIOD = { startDate: '2027-03-08', endDate: '2027-03-15', holidayDates: ['2027-03-10'] };

describe.each(HOST_OFFSETS)('on a host in %s', (timeZone, offsetMinutes) => {
  function setHostTimeZone() {
    const originalTimeZone = process.env.TZ;
    process.env.TZ = timeZone;
    onTestFinished(() => {
      if (originalTimeZone === undefined) delete process.env.TZ;
      else process.env.TZ = originalTimeZone;
    });
    expect(new Date('2027-03-08').getTimezoneOffset()).toBe(offsetMinutes);
  }

  it("gives the same count in the app's function and on the server", async () => {
    setHostTimeZone();
    const { addHoliday, applyForLeave } = await startLeaveOffice();
    await addHoliday('2027-03-10');

    const request = await applyForLeave(PERIOD.startDate, PERIOD.endDate);

    expect([countLeaveDays(PERIOD), request.days]).toEqual([6, 6]);
  });

  it("takes today's date from the directorate's zone", async () => {
    setHostTimeZone();
    const { server, sendApplication } = await startLeaveOffice();
    // 02:08 on 10 January in Asia/Kolkata, and still 9 January in the other two zones.
    server.setTime('2027-01-09T20:38:00Z');

    await sendApplication('2026-12-10', '2026-12-10').expect(422);
    await sendApplication('2026-12-11', '2026-12-11').expect(201);
  });
});
