import { createContext, useState } from 'react';
import type { NativeMethods, ScrollView, View } from 'react-native';

type Target = Pick<NativeMethods, 'measureLayout'>;

/** Scrolls a page to what is on it. */
export type Scroller = {
  attachContent: (view: View | null) => void;
  attachScroll: (view: ScrollView | null) => void;
  show: (target: Target | null, roomAbove: number) => void;
  /** Notes a field with a problem, until the returned function is called. */
  markProblem: (field: Target) => () => void;
  showFirstProblem: () => void;
};

export const ScrollerContext = createContext<Scroller | null>(null);

const ROOM_ABOVE_PROBLEM = 24;

function createScroller(): Scroller {
  let content: View | null = null;
  let scroll: ScrollView | null = null;
  const problems = new Set<Target>();

  function showHighest(targets: Target[], roomAbove: number): void {
    if (!content) return;
    let highest = Infinity;
    for (const target of targets) {
      target.measureLayout(content, (_left, top) => {
        highest = Math.min(highest, top);
        scroll?.scrollTo({ animated: false, y: Math.max(0, highest - roomAbove) });
      });
    }
  }

  return {
    attachContent: (view) => void (content = view),
    attachScroll: (view) => void (scroll = view),
    show: (target, roomAbove) => showHighest(target ? [target] : [], roomAbove),
    markProblem(field) {
      problems.add(field);
      return () => void problems.delete(field);
    },
    showFirstProblem: () => showHighest([...problems], ROOM_ABOVE_PROBLEM),
  };
}

export function useNewScroller(): Scroller {
  return useState(createScroller)[0];
}
