import { t } from 'i18next';

import type { CustomFood } from '@/domain/custom-food';
import { type SavedMeal, type Serving, servingOf } from '@/domain/entry';
import { newId } from '@/services/ids';
import type { Table } from '@/services/storage/table';
import { customFoodTable, favouriteTable, mealTable } from '@/services/storage/tables';
import type { Data } from '@/services/stores/data';
import type { Plate } from '@/services/stores/plate';
import { removeWithUndo } from '@/services/stores/remove-with-undo';

/** What the person keeps at hand: favourites, saved meals and their own foods. */
export type Pantry = {
  setFavourite: (foodId: string, isFavourite: boolean) => Promise<void>;
  addMeal: (name: string, servings: readonly Serving[]) => Promise<void>;
  renameMeal: (meal: SavedMeal, name: string) => Promise<void>;
  removeMeal: (id: string) => Promise<void>;
  saveFood: (food: CustomFood) => Promise<void>;
  removeFood: (id: string) => Promise<void>;
};

export function createPantry(data: Data, plate: Plate): Pantry {
  async function remove<T extends { name: string }>(table: Table<T>, id: string): Promise<void> {
    await removeWithUndo(data, table, id, ({ name }) => name);
    plate.remove(id);
  }

  return {
    setFavourite: (id, isFavourite) =>
      data.commit((sql) =>
        isFavourite
          ? favouriteTable.put(sql, [{ id, addedAt: Date.now() }])
          : favouriteTable.remove(sql, [{ id }]),
      ),
    async addMeal(name, servings) {
      const meal = { id: newId(), name, servings: servings.map(servingOf), createdAt: Date.now() };
      await data.commit((sql) => mealTable.put(sql, [meal]));
      data.offerUndo(t('undo.mealSaved', { name }), (sql) => mealTable.remove(sql, [meal]));
    },
    renameMeal: (meal, name) => data.commit((sql) => mealTable.put(sql, [{ ...meal, name }])),
    removeMeal: (id) => remove(mealTable, id),
    async saveFood(food) {
      await data.commit((sql) => customFoodTable.put(sql, [food]));
      plate.renew(food);
    },
    removeFood: (id) => remove(customFoodTable, id),
  };
}
