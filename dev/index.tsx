import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { Root } from '@/app/root';
import { BrowserDatePicker } from '@/dev/stand-ins/browser-date-picker';
import { browserDocuments } from '@/dev/stand-ins/browser-documents';
import { openBrowserSql } from '@/dev/stand-ins/browser-sql';
import type { Ports } from '@/services/ports';

const ports = {
  AdSlot: () => null,
  DatePicker: BrowserDatePicker,
  documents: browserDocuments,
  keyValue: AsyncStorage,
  openSql: openBrowserSql,
  reportCrash: console.error,
} as unknown as Ports;

registerRootComponent((): ReactNode => <Root ports={ports} />);
