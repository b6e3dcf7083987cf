import { t } from 'i18next';

import type { Table } from '@/services/storage/table';
import type { Data } from '@/services/stores/data';

export async function removeWithUndo<T>(
  data: Data,
  table: Table<T>,
  id: string,
  nameOf: (item: T) => string,
): Promise<void> {
  const removed = await data.commit(async (sql) => {
    const item = await table.find(sql, id);
    if (item) await table.remove(sql, [{ id }]);
    return item;
  });
  if (removed)
    data.offerUndo(t('undo.deleted', { name: nameOf(removed) }), (sql) =>
      table.put(sql, [removed]),
    );
}
