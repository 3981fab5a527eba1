import { describe, expect, it } from 'vitest';
import { computeComplianceScore } from '../../src/domain/inspections.ts';
import { buildChecklist } from '../support/inspections.ts';

describe('computeComplianceScore', () => {
  it.each([
    [{ pass: 3, fail: 1, na: 2 }, 75],
    [{ pass: 23, fail: 17 }, 58],
    [{ pass: 1, fail: 2 }, 33],
    [{ pass: 4 }, 100],
    [{ fail: 4 }, 0],
    [{ na: 3 }, null],
    [{}, null],
  ])('scores %j as %s', (counts, expectedScore) => {
    expect(computeComplianceScore(buildChecklist(counts))).toBe(expectedScore);
  });

  it('ignores an unanswered item', () => {
    expect(computeComplianceScore([{ result: 'pass' }, { result: '' }])).toBe(100);
  });
});
