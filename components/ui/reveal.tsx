import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';

export const ScrollContext = createContext<{
  content: RefObject<View | null>;
  scroll: RefObject<ScrollView | null>;
} | null>(null);

/** Scrolls its page so that the children sit mid-screen, once for each new `cue`. */
export function Reveal({ children, cue }: { children: ReactNode; cue: object | null }): ReactNode {
  const page = useContext(ScrollContext);
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const target = useRef<View>(null);
  const answered = useRef<object | null>(null);

  useEffect(() => {
    if (!cue || !isFocused || answered.current === cue) return undefined;
    const frame = requestAnimationFrame(() => {
      answered.current = cue;
      if (!page?.content.current) return;
      target.current?.measureLayout(page.content.current, (_left, top) => {
        page.scroll.current?.scrollTo({ animated: false, y: Math.max(0, top - height * 0.42) });
      });
    });
    return () => cancelAnimationFrame(frame);
  }, [cue, height, isFocused, page]);

  return (
    <View collapsable={false} ref={target}>
      {children}
    </View>
  );
}
