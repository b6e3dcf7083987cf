import type { Ports } from '@/services/ports';
import { DATABASE_FILE, openDatabase } from '@/services/storage/database';
import { type Data, loadData } from '@/services/stores/data';
import { createDiary, type Diary } from '@/services/stores/diary';
import { createEntitlement, type EntitlementStore } from '@/services/stores/entitlement';
import { createPantry, type Pantry } from '@/services/stores/pantry';
import { createPlate, type Plate } from '@/services/stores/plate';
import { createReminders, type RemindersStore } from '@/services/stores/reminders';
import { createView, type View } from '@/services/stores/view';

export type Stores = {
  data: Data;
  diary: Diary;
  entitlement: EntitlementStore;
  pantry: Pantry;
  plate: Plate;
  reminders: RemindersStore;
  view: View;
};

/** Rejects if anything cannot be read, so there is then nothing that could overwrite it. */
export async function openStores(ports: Ports): Promise<Stores> {
  const database = await openDatabase(await ports.openSql(DATABASE_FILE));
  const data = await loadData(database, ports.keyValue);
  const plate = createPlate();
  const view = createView();
  return {
    data,
    diary: createDiary(data, view),
    entitlement: createEntitlement(data, ports.billing),
    pantry: createPantry(data, plate),
    plate,
    reminders: createReminders(data, ports.notifier),
    view,
  };
}
