import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Colour } from '@/constants/palette';
import { useTheme } from '@/hooks/use-theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 36, cy: 36, fill: 'none', r: 32.5, strokeWidth: 7 };
const ROOM_FOR_RING = 1.15;
const LENGTH = 2 * Math.PI * RING.r;

/** A ring filled to `share`, from 0 to 1. It grows past `size` when its text needs the room. */
export function Dial({
  children,
  colour,
  share,
  size,
}: {
  children: ReactNode;
  colour: Colour;
  share: number;
  size: number;
}): ReactNode {
  const theme = useTheme();
  const [diagonal, setDiagonal] = useState(0);
  const diameter = Math.max(size, Math.round(diagonal * ROOM_FOR_RING));
  const filled = useSharedValue(0);
  // withTiming jumps straight to the end when the system asks for reduced motion.
  useEffect(() => filled.set(withTiming(Math.min(share, 1), { duration: 450 })), [filled, share]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - filled.get()) }));

  return (
    <View style={[styles.dial, { minHeight: diameter, minWidth: diameter }]}>
      <View aria-hidden style={styles.ring}>
        <Svg height="100%" viewBox="0 0 72 72" width="100%">
          <Circle {...RING} stroke={theme.track} />
          <AnimatedCircle
            {...RING}
            animatedProps={arc}
            stroke={theme[colour]}
            strokeDasharray={[LENGTH, LENGTH]}
            strokeLinecap={share > 0 ? 'round' : 'butt'}
          />
        </Svg>
      </View>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setDiagonal(Math.hypot(layout.width, layout.height))
        }
        style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  dial: { alignItems: 'center', justifyContent: 'center' },
  ring: { inset: 0, position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
