import type { Ports } from '@/services/ports';
import { DATABASE_FILE, openDatabase } from '@/services/storage/database';
import { type Data, loadData } from '@/services/stores/data';
import { createDiary, type Diary } from '@/services/stores/diary';
import { createPantry, type Pantry } from '@/services/stores/pantry';
import { createPlate, type Plate } from '@/services/stores/plate';
import { createView, type View } from '@/services/stores/view';

export type Stores = { data: Data; diary: Diary; pantry: Pantry; plate: Plate; view: View };

/** Rejects if anything cannot be read, so there is then nothing that could overwrite it. */
export async function openStores(ports: Ports): Promise<Stores> {
  const database = await openDatabase(await ports.openSql(DATABASE_FILE));
  const data = await loadData(database, ports.keyValue);
  const view = createView();
  return {
    data,
    diary: createDiary(data, view),
    pantry: createPantry(data),
    plate: createPlate(),
    view,
  };
}
