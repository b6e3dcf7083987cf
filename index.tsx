import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import type { ReactNode } from 'react';

import { Root } from '@/app/root';
import { HouseBanner } from '@/modules/house-banner';
import { storeBilling } from '@/modules/store-billing';
import { startCrashReports } from '@/services/platform/crash-reports';
import { DatePicker } from '@/services/platform/date-picker';
import { documents } from '@/services/platform/documents';
import { createNotifier } from '@/services/platform/notifier';
import type { Ports } from '@/services/ports';

const ports: Ports = {
  reportCrash: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  AdSlot: HouseBanner,
  DatePicker,
  billing: storeBilling,
  documents,
  keyValue: AsyncStorage,
  notifier: createNotifier(),
  openSql: openDatabaseAsync,
};

registerRootComponent((): ReactNode => <Root ports={ports} />);
