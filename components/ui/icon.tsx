import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUND } from '@/constants/layout';
import type { Colour, Tone } from '@/constants/palette';
import { useTheme } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export const ICON_FONT = MaterialIcons.font;

export function Icon({
  colour = 'accent',
  name,
  size = 22,
}: {
  colour?: Colour;
  name: IconName;
  size?: number;
}): ReactNode {
  return <MaterialIcons aria-hidden color={useTheme()[colour]} name={name} size={size} />;
}

export function IconDisc({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.disc, { backgroundColor: useTheme()[`${tone}Wash`] }]}>
      <Icon colour={tone} name={name} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: ROUND,
    height: 38,
    justifyContent: 'center',
    width: 38,
  },
});
