import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Day, dayOf } from '@/domain/dates';
import type { Entry } from '@/domain/entry';

export const TICK_MS = 1000;

export type ViewState = {
  now: number;
  /** Null follows today, across midnight too. */
  chosenDay: Day | null;
  diaryView: 'meals' | 'nutrition' | 'trends';
  /** The latest save, for the Diary to bring into sight. */
  saved: Entry | null;
};

/** The clock, and what the Diary is showing. */
export type View = {
  store: StoreApi<ViewState>;
  tick: () => void;
  showDay: (date: Day) => void;
  showView: (diaryView: ViewState['diaryView']) => void;
  showSaved: (saved: Entry) => void;
};

function dated(date: Day | null): Pick<ViewState, 'now' | 'chosenDay'> {
  const now = new Date();
  return { now: now.getTime(), chosenDay: date === dayOf(now) ? null : date };
}

export function createView(): View {
  const store = createStore<ViewState>(() => ({ ...dated(null), diaryView: 'meals', saved: null }));
  return {
    store,
    tick: () => store.setState(({ chosenDay }) => dated(chosenDay)),
    // Trends always end today, so they and a chosen day exclude each other.
    showDay: (date) =>
      store.setState(({ diaryView }) => ({
        ...dated(date),
        diaryView: diaryView === 'trends' ? 'meals' : diaryView,
        saved: null,
      })),
    showView: (diaryView) =>
      store.setState(({ chosenDay }) => ({
        chosenDay: diaryView === 'trends' ? null : chosenDay,
        diaryView,
        saved: null,
      })),
    showSaved: (saved) => store.setState({ ...dated(saved.date), diaryView: 'meals', saved }),
  };
}
