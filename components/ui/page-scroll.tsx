import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { GAP, GUTTER } from '@/constants/layout';
import { type Scroller, ScrollerContext } from '@/hooks/use-scroller';

// The bars at both ends of the screen, and what is being revealed.
const ROOM_BELOW = 440;

export function PageScroll({
  children,
  scroller: { attachContent, attachScroll },
  style,
}: {
  children: ReactNode;
  scroller: Scroller;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      ref={attachScroll}
      style={styles.scroll}
      tabIndex={0}>
      <View collapsable={false} ref={attachContent} style={[styles.content, style]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Scrolls its page to bring the children into sight, once for each new `cue`. */
export function Reveal({ children, cue }: { children: ReactNode; cue: object | null }): ReactNode {
  const show = useContext(ScrollerContext)?.show;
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
