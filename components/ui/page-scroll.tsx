import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef } from 'react';
import {
  Keyboard,
  type NativeMethods,
  ScrollView,
  type StyleProp,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { GAP, GUTTER } from '@/constants/layout';

type Show = (target: Pick<NativeMethods, 'measureLayout'> | null, roomAbove: number) => void;

const LABEL_ROOM = 40;
// The bars at both ends of the screen, and what is being revealed.
const ROOM_BELOW = 440;

const ShowContext = createContext<Show | null>(null);

export function PageScroll({
  children,
  style,
}: {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const content = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const show = useCallback<Show>((target, roomAbove) => {
    if (!content.current) return;
    target?.measureLayout(content.current, (_left, top) => {
      scroll.current?.scrollTo({ animated: false, y: Math.max(0, top - roomAbove) });
    });
  }, []);

  // The system keeps a field clear of the keyboard, but not of what is pinned above it.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      show(TextInput.State.currentlyFocusedInput(), LABEL_ROOM),
    );
    return () => listener.remove();
  }, [show]);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" ref={scroll} style={styles.scroll} tabIndex={0}>
      <View collapsable={false} ref={content} style={[styles.content, style]}>
        <ShowContext value={show}>{children}</ShowContext>
      </View>
    </ScrollView>
  );
}

/** Scrolls its page to bring the children into sight, once for each new `cue`. */
export function Reveal({ children, cue }: { children: ReactNode; cue: object | null }): ReactNode {
  const show = useContext(ShowContext);
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const target = useRef<View>(null);
  const answered = useRef<object | null>(null);

  useEffect(() => {
    if (!cue || !isFocused || answered.current === cue) return undefined;
    const frame = requestAnimationFrame(() => {
      answered.current = cue;
      show?.(target.current, Math.max(height - ROOM_BELOW, GAP));
    });
    return () => cancelAnimationFrame(frame);
  }, [cue, height, isFocused, show]);

  return (
    <View collapsable={false} ref={target}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingBottom: GUTTER },
  scroll: { flex: 1 },
});
