import type { AdSlot } from '@/services/ports/ad-slot';
import type { Billing } from '@/services/ports/billing';
import type { DatePicker } from '@/services/ports/date-picker';
import type { Documents } from '@/services/ports/documents';
import type { Notifier } from '@/services/ports/reminders';
import type { KeyValue, Sql } from '@/services/ports/storage';

/** All that an entry point hands to the app. */
export type Ports = {
  AdSlot: AdSlot;
  DatePicker: DatePicker;
  billing: Billing;
  documents: Documents;
  keyValue: KeyValue;
  notifier: Notifier;
  openSql: (fileName: string) => Promise<Sql>;
  reportCrash: (error: unknown) => void;
};
