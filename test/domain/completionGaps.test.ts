import { calculateGap, getUsualGap } from '@/domain/completionGaps';

import { createCompletion } from '../support/records';

function createHistory(...dates) {
  return dates.map((doneOn) => createCompletion({ doneOn }));
}

it.each([
  ['2027-01-14', 13, 'day'],
  ['2027-01-22', 3, 'week'],
  ['2028-01-01', 12, 'month'],
  ['2029-01-05', 2, 'year'],
])('rounds the gap from 2027-01-01 to %s to %i %s', (endDate, intervalCount, intervalUnit) => {
  expect(calculateGap('2027-01-01', endDate)).toEqual({ intervalCount, intervalUnit });
});

describe('getUsualGap', () => {
  it('is null for one completion', () => {
    expect(getUsualGap(createHistory('2027-03-10'))).toBeNull();
  });

  it('is unaffected by one outlier', () => {
    expect(
      getUsualGap(createHistory('2027-03-10', '2027-03-05', '2027-02-28', '2025-01-01')),
    ).toEqual({ intervalCount: 5, intervalUnit: 'day' });
  });

  it('ignores a second completion on one date', () => {
    expect(getUsualGap(createHistory('2027-03-10', '2027-03-10', '2027-03-04'))).toEqual({
      intervalCount: 6,
      intervalUnit: 'day',
    });
  });
});
