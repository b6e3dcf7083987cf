import { createInterface } from 'node:readline';
import { z } from 'zod';

import { doseOf } from '@/domain/dose';
import { carbsPer100Field, gramsField, ratioField } from '@/domain/fields';
import { allArchiveFoods, createFoodSearch } from '@/services/archive';

const searchLine = z.object({ query: z.string() });
const doseLine = z.object({
  entries: z.array(
    z.object({ grams: gramsField, carbsPer100: carbsPer100Field, ratio: ratioField }),
  ),
});

function print(answer: unknown): void {
  console.log(JSON.stringify(answer));
}

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    console.error(`Not JSON: ${line.slice(0, 80)}`);
    return null;
  }
}

/** Answers each line of standard input with one line: null for one that is refused. */
async function answerLines<T>(schema: z.ZodType<T>, answer: (input: T) => unknown): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const input = schema.safeParse(parseJson(line));
    print(input.success ? answer(input.data) : null);
  }
}

function printFoods(): void {
  for (const { id, name, nutrients, portions } of allArchiveFoods()) {
    print({ id, name, carbs: nutrients.carbs, portions });
  }
}

function answerSearches(): Promise<void> {
  const search = createFoodSearch({ customFoods: [], favouriteIds: [], useCounts: {} });
  return answerLines(searchLine, ({ query }) =>
    search(query)
      .slice(0, 10)
      .map(({ id }) => id),
  );
}

function answerDoses(): Promise<void> {
  return answerLines(doseLine, ({ entries }) => {
    const items = entries.map(({ grams, carbsPer100, ratio }) => ({
      grams,
      nutrientsSnapshot: { carbs: carbsPer100 },
      ratioUsed: ratio,
    }));
    return doseOf(items).units;
  });
}

const COMMANDS = new Map([
  ['foods', printFoods],
  ['search', answerSearches],
  ['dose', answerDoses],
]);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

const command = COMMANDS.get(process.argv[2]);
if (command) {
  command();
} else {
  console.error(`Usage: npm run -s probe -- ${[...COMMANDS.keys()].join('|')}`);
  process.exitCode = 2;
}
