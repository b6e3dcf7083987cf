import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Root } from '@/app/root';
import { DevControls } from '@/dev/controls/dev-controls';
import { BrowserDatePicker } from '@/dev/stand-ins/browser-date-picker';
import { browserDocuments } from '@/dev/stand-ins/browser-documents';
import { openBrowserSql } from '@/dev/stand-ins/browser-sql';
import { localBilling } from '@/dev/stand-ins/local-billing';
import { localNotifier } from '@/dev/stand-ins/local-notifier';
import { PlaceholderAd } from '@/dev/stand-ins/placeholder-ad';
import { DatePicker } from '@/services/platform/date-picker';
import { documents } from '@/services/platform/documents';
import type { Ports } from '@/services/ports';

const ports: Ports = {
  AdSlot: PlaceholderAd,
  billing: localBilling,
  keyValue: AsyncStorage,
  notifier: localNotifier,
  reportCrash: console.error,
  ...(Platform.OS === 'web'
    ? { DatePicker: BrowserDatePicker, documents: browserDocuments, openSql: openBrowserSql }
    : { DatePicker, documents, openSql: openDatabaseAsync }),
};

registerRootComponent((): ReactNode => (
  <Root ports={ports}>
    <DevControls />
  </Root>
));
