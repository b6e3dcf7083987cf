import { spawnSync } from 'node:child_process';

function probe(command, lines = []) {
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--require', 'tsx/cjs', require.resolve('@/scripts/probe'), command],
    {
      encoding: 'utf8',
      input: lines.join('\n'),
      maxBuffer: 2 ** 26,
    },
  );
  return {
    status,
    answers: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

const meal = (grams) => JSON.stringify({ entries: [{ grams, carbsPer100: '18,4', ratio: '12' }] });

it('answers each meal with its units, or null, and carries on', () => {
  expect(probe('dose', [meal('375'), meal('1,000'), '{oops', meal('5001'), meal('100')])).toEqual({
    status: 0,
    answers: [6, null, null, null, 1.5],
  });
});

it('answers each search with up to ten ids', () => {
  const [banana, nothing] = probe('search', ['{"query":"banana"}', '{"query":"zzzzqq"}']).answers;
  expect(banana).toHaveLength(10);
  expect(banana[0]).toBe('fndds:63107010');
  expect(nothing).toEqual([]);
});

it('lists every food', () => {
  const { answers } = probe('foods');
  expect(answers.length).toBeGreaterThan(18_000);
  expect(answers).toContainEqual({
    id: 'ciqual:30991',
    name: 'Jelly, blackberry',
    carbs: 60,
    portions: [],
  });
});

it('refuses an unknown command', () => {
  expect(probe('other')).toEqual({ status: 2, answers: [] });
});
