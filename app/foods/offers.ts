import { t } from 'i18next';

import { carbsOf, type SavedMeal } from '@/domain/entry';
import type { Food } from '@/domain/food';
import { filterFoods } from '@/services/archive';
import { carbsLine } from '@/services/carbs-line';
import { formatGrams, servingAmount, servingLine } from '@/services/format';
import type { Sql } from '@/services/ports/storage';
import {
  readFavourites,
  readRecent,
  readRenewed,
  type UsualFood,
} from '@/services/storage/food-reads';
import { mealTable } from '@/services/storage/tables';
import { type PlateItem, plateItemOf } from '@/services/stores/plate';

export const FOOD_TABS = ['recent', 'favourites', 'all'] as const;
export type FoodTab = (typeof FOOD_TABS)[number];

export type AtHand = { recent: UsualFood[]; favourites: UsualFood[]; meals: SavedMeal[] };
export type Offer = PlateItem & ({ kind: 'food'; food: Food } | { kind: 'meal'; meal: SavedMeal });
export type OfferLine = Offer | { kind: 'heading'; id: string };

export async function readAtHand(sql: Sql): Promise<AtHand> {
  const { items } = await mealTable.select(sql, 'ORDER BY name COLLATE NOCASE');
  const meals = [];
  for (const meal of items)
    meals.push({ ...meal, servings: await readRenewed(sql, meal.servings) });
  return {
    recent: await readRecent(sql),
    favourites: await readFavourites(sql),
    meals,
  };
}

function foodOffer({ amount, food }: UsualFood): Offer {
  return {
    kind: 'food',
    food,
    ...plateItemOf(food, amount),
  };
}

/** A tab's own rows. With a query the archive's follow, so that no search is a dead end. */
export function offerLines(
  tab: FoodTab,
  query: string,
  atHand: AtHand,
  found: UsualFood[],
): OfferLine[] {
  const isSearching = query.trim() !== '';
  const meals = atHand.meals.map((meal): Offer => ({ ...meal, kind: 'meal', meal }));
  const foods = tab === 'all' ? [] : atHand[tab].map(foodOffer);
  const own = filterFoods([...(tab === 'recent' || isSearching ? meals : []), ...foods], query);
  if (tab !== 'all' && !isSearching) return own;

  const rankOf = ({ id, kind }: Offer): number => {
    const rank = found.findIndex(({ food }) => food.id === id);
    return rank < 0 && kind === 'food' ? found.length : rank;
  };
  own.sort((a, b) => rankOf(a) - rankOf(b));

  const others = found.map(foodOffer).filter((offer) => !own.some(({ id }) => id === offer.id));
  return tab === 'all' || others.length === 0
    ? [...own, ...others]
    : [...own, { kind: 'heading', id: 'all' }, ...others];
}

/** The lines under an offer's name: every amount is in sight before it is ticked. */
export function offerDetails(offer: Offer, servings: PlateItem['servings']): string[] {
  const carbs = t('amounts.carbs', { value: formatGrams(carbsOf(servings)) });
  return offer.kind === 'meal'
    ? [`${t('meals.saved')} · ${carbs}`, ...servings.map(servingLine)]
    : [carbsLine(offer.food), `${servingAmount(servings[0])} · ${carbs}`];
}
