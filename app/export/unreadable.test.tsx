import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import ExportScreen from '@/app/export/export';
import { Trends } from '@/app/tabs/trends';
import { PortsContext } from '@/hooks/use-ports';
import { StoresContext } from '@/hooks/use-stores';
import { entryTable } from '@/services/storage/tables';
import { openStores } from '@/services/stores';
import { at } from '@/test/helpers/entries';
import { memoryKeyValue, memorySql } from '@/test/helpers/memory-storage';
import { ADULT, eaten } from '@/test/helpers/report';

test.each([
  ['Export', ExportScreen],
  ['Trends', Trends],
])('%s says that its figures leave out a damaged record', async (_, Screen) => {
  const sql = await memorySql();
  const ports = { DatePicker: () => null, keyValue: memoryKeyValue(), openSql: async () => sql };
  const stores = await openStores(ports);
  stores.view.store.setState({ now: at('12:00').getTime() });
  await stores.data.saveSettings({ profile: ADULT });
  await entryTable.put(sql, [eaten(50), eaten(50, { id: 'damaged' })]);
  await sql.execAsync("UPDATE entries SET nutrientsSnapshot = '{' WHERE id = 'damaged'");

  render(
    <SafeAreaInsetsContext value={{ bottom: 0, left: 0, right: 0, top: 0 }}>
      <PortsContext value={ports}>
        <StoresContext value={stores}>
          <Screen />
        </StoresContext>
      </PortsContext>
    </SafeAreaInsetsContext>,
  );
  expect(
    await screen.findByText(/^1 stored record cannot be read/, {}, { timeout: 20_000 }),
  ).toBeVisible();
  expect(screen.getByText(/^1 of \d+ days logged/)).toBeVisible();
});
