import { type Amount, amountSchema, renewed, usualAmount } from '@/domain/amount-input';
import type { Serving } from '@/domain/entry';
import { type Food, originOf } from '@/domain/food';
import { archiveFood } from '@/services/archive';
import type { Sql } from '@/services/ports/storage';
import { placeholders } from '@/services/storage/table';
import { customFoodTable, favouriteTable } from '@/services/storage/tables';

/** A food, and the amount to offer it at. */
export type UsualFood = { food: Food; amount: Amount };

type Familiar = Amount & { foodId: string; uses: number };

const RECENT_COUNT = 20;
const FAMILIAR_COUNT = 200;

const topBy = (column: string): string =>
  `SELECT * FROM (SELECT foodId FROM foodUse ORDER BY ${column} DESC LIMIT ${FAMILIAR_COUNT})`;

const latestRow = (isLow: number): string =>
  `(SELECT rowid FROM entries WHERE foodId = foodUse.foodId AND isLow = ${isLow}
    ORDER BY createdAt DESC, rowid DESC LIMIT 1)`;

/**
 * How often each food was logged, and its last amount. The amount that treated a low is offered
 * only for a food that was never part of a meal. Without `ids`, it reads the foods eaten most and
 * latest, so that the cost does not grow with the diary.
 */
export async function readFamiliar(sql: Sql, ids?: string[]): Promise<Map<string, Familiar>> {
  const rows = await sql.getAllAsync<Familiar>(
    `SELECT foodUse.foodId, uses, grams, portionId, portionLabel, portionCount
     FROM foodUse CROSS JOIN entries ON entries.rowid = coalesce(${latestRow(0)}, ${latestRow(1)})
     WHERE foodUse.foodId IN ${ids ? placeholders(ids) : `(${topBy('uses')} UNION ${topBy('lastAt')})`}`,
    ids ?? [],
  );
  return new Map(
    rows.filter((row) => amountSchema.safeParse(row).success).map((row) => [row.foodId, row]),
  );
}

async function readCustomAmong(sql: Sql, foodIds: string[]): Promise<Food[]> {
  const ids = foodIds.filter((id) => originOf(id) === 'custom');
  if (ids.length === 0) return [];
  return (await customFoodTable.select(sql, `WHERE id IN ${placeholders(ids)}`, ids)).items;
}

/** In the order of `ids`, leaving out foods that no longer exist. */
export async function readUsualFoods(sql: Sql, ids: string[]): Promise<UsualFood[]> {
  if (ids.length === 0) return [];
  const custom = await readCustomAmong(sql, ids);
  const familiar = await readFamiliar(sql, ids);
  return ids.flatMap((id) => {
    const food =
      originOf(id) === 'custom' ? custom.find((item) => item.id === id) : archiveFood(id);
    return food ? [{ food, amount: usualAmount(food, familiar.get(id) ?? null) }] : [];
  });
}

/** Servings to log again. Those of a custom food that still exists get its present figures. */
export async function readRenewed<T extends Serving>(
  sql: Sql,
  servings: readonly T[],
): Promise<T[]> {
  const foods = await readCustomAmong(
    sql,
    servings.flatMap(({ foodId }) => foodId ?? []),
  );
  return servings.map((serving) =>
    renewed(
      serving,
      foods.find(({ id }) => id === serving.foodId),
    ),
  );
}

export async function readRecent(sql: Sql): Promise<UsualFood[]> {
  const rows = await sql.getAllAsync<{ foodId: string }>(
    `SELECT foodId FROM foodUse
     WHERE foodId NOT LIKE 'custom:%' OR foodId IN (SELECT id FROM customFoods)
     ORDER BY lastAt DESC LIMIT ${RECENT_COUNT}`,
    [],
  );
  return readUsualFoods(
    sql,
    rows.map(({ foodId }) => foodId),
  );
}

export async function readFavourites(sql: Sql): Promise<UsualFood[]> {
  const { items } = await favouriteTable.select(sql, 'ORDER BY addedAt DESC');
  return readUsualFoods(
    sql,
    items.map(({ id }) => id),
  );
}
