import { dayCount, shiftDay } from '@/domain/dates';
import { exportProblem, periodEnding } from '@/domain/periods';

test.each([
  ['2027-03-10', 'week', '2027-03-04'],
  ['2027-03-10', 'month', '2027-02-11'],
  ['2027-03-31', 'month', '2027-03-01'],
  ['2027-03-10', 'year', '2026-03-11'],
  ['2028-02-29', 'year', '2027-03-01'],
])('on %s, the last %s starts on %s', (to, unit, from) => {
  expect(periodEnding(to, 1, unit)).toEqual({ from, to });
});

test('90 days are 90 with today', () => {
  expect(dayCount(periodEnding('2027-03-10', 90))).toBe(90);
});

test('the last year can be exported on any day, around a leap day too', () => {
  for (let day = 0; day < 800; day += 1)
    expect(exportProblem(periodEnding(shiftDay('2027-12-01', day), 1, 'year'))).toBeNull();
});

test.each([
  ['2027-01-01', '2027-01-01', null],
  ['2027-01-01', '2028-01-01', null],
  ['2027-01-01', '2028-01-02', 'tooLong'],
  ['2027-01-02', '2027-01-01', 'endBeforeStart'],
])('exporting %s to %s meets %s', (from, to, problem) => {
  expect(exportProblem({ from, to })).toBe(problem);
});
