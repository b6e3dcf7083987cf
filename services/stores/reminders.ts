import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isPremiumAt } from '@/domain/entitlement';
import { DEFAULT_REMINDERS, type Reminder, type Reminders } from '@/domain/reminders';
import { type Slot, SLOTS } from '@/domain/slots';
import type { DailyNotice, Notifier, NotifierAccess } from '@/services/ports/reminders';
import { createQueue } from '@/services/queue';
import type { Data } from '@/services/stores/data';

type RemindersState = {
  access: NotifierAccess | null;
  /** What the phone has scheduled may differ from what is saved. */
  hasFailed: boolean;
};

export type RemindersStore = {
  store: StoreApi<RemindersState>;
  /** Makes the phone's schedule match the saved reminders and the plan. Never rejects. */
  sync: () => Promise<void>;
  /** Switching one on asks for permission if needed, and leaves it off if that is refused. */
  change: (slot: Slot, change: Partial<Reminder>) => Promise<void>;
};

export function createReminders(data: Data, notifier: Notifier): RemindersStore {
  const store = createStore<RemindersState>(() => ({ access: null, hasFailed: false }));
  const inTurn = createQueue();
  const saved = (): Reminders => data.store.getState().settings.reminders ?? DEFAULT_REMINDERS;

  function notices(): DailyNotice[] {
    if (!isPremiumAt(data.store.getState().settings.entitlement, new Date())) return [];
    const { slots } = saved();
    return SLOTS.filter((slot) => slots[slot].enabled).map((slot) => ({
      slot,
      time: slots[slot].time,
      title: t(`reminders.titles.${slot}`),
      body: t('reminders.body'),
    }));
  }

  async function sync(): Promise<void> {
    try {
      const access = await notifier.getAccess();
      await notifier.schedule(access.permission === 'granted' ? notices() : []);
      store.setState({ access, hasFailed: false });
    } catch {
      store.setState({ hasFailed: true });
    }
  }

  async function isAllowed(): Promise<boolean> {
    const access = await notifier.requestAccess();
    store.setState({ access });
    return access.permission === 'granted';
  }

  async function change(slot: Slot, wanted: Partial<Reminder>): Promise<void> {
    const allowed = wanted.enabled ? { ...wanted, enabled: await isAllowed() } : wanted;
    const { asked, slots } = saved();
    await data.saveSettings({
      reminders: {
        asked: asked || Boolean(wanted.enabled),
        slots: { ...slots, [slot]: { ...slots[slot], ...allowed } },
      },
    });
  }

  return {
    store,
    sync: () => inTurn(sync),
    change: (slot, wanted) => inTurn(() => change(slot, wanted)),
  };
}
