import { expect, it } from 'vitest';
import { clampCaptureTime } from '../../src/domain/time.ts';
import { getDayStart, toLocalDate } from '../../src/time-zone.ts';

const NOW = '2027-01-31T12:00:00.000Z';

it.each([
  ['keeps a recent capture time', '2027-01-30T08:00:00.000Z', '2027-01-30T08:00:00.000Z'],
  ['limits a future capture time to now', '2027-02-01T00:00:00.000Z', NOW],
  ['limits an old capture time to 30 days ago', '2026-01-01T00:00:00.000Z', '2027-01-01T12:00:00.000Z'],
  ['uses now without a capture time', undefined, NOW],
])('%s', (_title, capturedAt, expected) => {
  expect(clampCaptureTime(capturedAt, NOW)).toBe(expected);
});

it("puts 02:08 on the directorate's date, not the UTC one", () => {
  expect(toLocalDate('2027-01-09T20:38:00.000Z', 'Asia/Kolkata')).toBe('2027-01-10');
});

it("starts a day at the directorate's midnight", () => {
  expect(getDayStart('2027-01-10', 'Asia/Kolkata')).toBe('2027-01-09T18:30:00.000Z');
});
