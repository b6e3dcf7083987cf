import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { toArchiveRow } from '@/domain/archive-row';
import { originOf } from '@/domain/food';
import { readCiqual } from '@/scripts/archive/ciqual';
import { readCofid } from '@/scripts/archive/cofid';
import { groupBy } from '@/scripts/archive/group-by';
import { searchFiles } from '@/scripts/archive/search-files';
import { selectFoods } from '@/scripts/archive/select';
import { readSurvey } from '@/scripts/archive/survey';
import { readFndds, readSrLegacy } from '@/scripts/archive/usda';

const OUTPUT = path.join(__dirname, '../../assets/archive');

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { omissions: { type: 'boolean' } },
});
if (positionals.length !== 1) {
  console.error('Usage: npm run archive -- <tables folder> [--omissions]');
  process.exit(2);
}
const [folder] = positionals;

// Of rows that share a name and agree, the one from the earliest table here is kept.
const rows = [readFndds, readSrLegacy, readCofid, readCiqual].flatMap((read) => read(folder));
const { foods, omissions } = selectFoods(rows);
const search = searchFiles(foods, readSurvey(folder));

mkdirSync(path.join(OUTPUT, 'search'), { recursive: true });
for (const [table, tableFoods] of groupBy(foods, (food) => originOf(food.id))) {
  const lines = tableFoods.map((food) => JSON.stringify(toArchiveRow(food)));
  writeFileSync(path.join(OUTPUT, `${table}.json`), `[\n${lines.join(',\n')}\n]\n`);
}
for (const [name, content] of Object.entries(search)) {
  writeFileSync(path.join(OUTPUT, 'search', `${name}.json`), `${JSON.stringify(content)}\n`);
}

const withPortions = foods.filter((food) => food.portions.length > 0).length;
console.log(`${foods.length} foods of ${rows.length} rows, ${withPortions} with a portion`);
for (const [reason, group] of groupBy(omissions, (omission) => omission.reason)) {
  console.log(`${group.length} left out: ${reason}`);
  if (values.omissions) for (const { id, name } of group) console.log(`  ${id} ${name}`);
}
