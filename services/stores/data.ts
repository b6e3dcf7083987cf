import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Day } from '@/domain/dates';
import type { RatioChange } from '@/domain/ratios';
import type { KeyValue, Sql } from '@/services/ports/storage';
import type { Database, Job } from '@/services/storage/database';
import { readDay, type StoredLog } from '@/services/storage/diary-reads';
import { readRatioRows, unreadableStepsOn } from '@/services/storage/ratio-history';
import {
  flushSettings,
  readSettings,
  setSettingsAside,
  type Settings,
  stageSettings,
  type UnreadableSetting,
} from '@/services/storage/settings';
import type { Rows } from '@/services/storage/table';

export type DataState = {
  settings: Settings;
  /** No screen that could overwrite these is shown until they have been set aside. */
  unreadableSettings: UnreadableSetting[];
  history: RatioChange[];
  /** Only the days that a screen is showing. */
  days: Partial<Record<Day, StoredLog | 'failed'>>;
  /** Grows with every commit, so that other reads know to run again. */
  revision: number;
  /** The way back from the latest change. The next commit withdraws it. */
  undo: { message: string; run: () => Promise<void> } | null;
};

/** What is stored, as screens see it. It changes only after a write has succeeded. */
export type Data = {
  store: StoreApi<DataState>;
  read: Database['run'];
  /** One transaction over both stores. */
  commit: <T>(job: Job<T>, settings?: Partial<Settings>) => Promise<T>;
  /** For settings that no entry depends on. */
  saveSettings: (settings: Partial<Settings>) => Promise<void>;
  setAsideUnreadable: () => Promise<void>;
  offerUndo: (message: string, revert: Job<void>) => void;
  dismissUndo: () => void;
  /** Keeps a day loaded and current until the returned function is called. */
  watchDay: (date: Day) => () => void;
  loadDay: (date: Day) => Promise<void>;
};

/** A day also reports any unreadable ratio that may be its own. */
async function readShownDay(sql: Sql, date: Day, steps: Rows<RatioChange>): Promise<StoredLog> {
  const day = await readDay(sql, date);
  return { ...day, unreadable: [...day.unreadable, ...unreadableStepsOn(steps, date)] };
}

export async function loadData(database: Database, keyValue: KeyValue): Promise<Data> {
  const flush = (): Promise<void> => database.run((sql) => flushSettings(sql, keyValue));
  const { settings, unreadable } = await database.run((sql) => readSettings(sql, keyValue));
  let steps = await database.run(readRatioRows);
  await flush();

  const store = createStore<DataState>(() => ({
    settings,
    unreadableSettings: unreadable,
    history: steps.items,
    days: {},
    revision: 0,
    undo: null,
  }));
  const watched: Day[] = [];

  function watchedDays(fresh: DataState['days']): DataState['days'] {
    const known = { ...store.getState().days, ...fresh };
    return Object.fromEntries(watched.map((date) => [date, known[date]]));
  }

  async function loadDay(date: Day): Promise<void> {
    const day = await database
      .run((sql) => readShownDay(sql, date, steps))
      .catch(() => 'failed' as const);
    store.setState({ days: watchedDays({ [date]: day }) });
  }

  async function commit<T>(job: Job<T>, changes?: Partial<Settings>): Promise<T> {
    // Reading back inside the transaction means that no screen can be left showing an old dose.
    const done = await database.transact(async (sql) => {
      const result = await job(sql);
      if (changes) await stageSettings(sql, changes);
      const fresh = await readRatioRows(sql);
      const days: DataState['days'] = {};
      for (const date of new Set(watched)) days[date] = await readShownDay(sql, date, fresh);
      return { result, days, steps: fresh };
    });
    steps = done.steps;
    store.setState((state) => ({
      settings: changes ? { ...state.settings, ...changes } : state.settings,
      history: steps.items,
      days: watchedDays(done.days),
      revision: state.revision + 1,
      undo: null,
    }));
    if (changes) await flush();
    return done.result;
  }

  return {
    store,
    read: database.run,
    commit,
    loadDay,
    async saveSettings(changes) {
      await database.transact((sql) => stageSettings(sql, changes));
      store.setState((state) => ({ settings: { ...state.settings, ...changes } }));
      await flush();
    },
    async setAsideUnreadable() {
      await database.transact((sql) => setSettingsAside(sql, store.getState().unreadableSettings));
      store.setState({ unreadableSettings: [] });
      await flush();
    },
    offerUndo(message, revert) {
      store.setState({ undo: { message, run: () => commit(revert) } });
    },
    dismissUndo() {
      store.setState({ undo: null });
    },
    watchDay(date) {
      if (!watched.includes(date)) void loadDay(date);
      watched.push(date);
      return () => {
        watched.splice(watched.indexOf(date), 1);
        store.setState({ days: watchedDays({}) });
      };
    },
  };
}
