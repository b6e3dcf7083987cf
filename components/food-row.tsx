import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { CARD_PADDING, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

/** A food or a meal in a list. Its name is never cut: "dry" or "cooked" may be the last word. */
export function FoodRow({
  children,
  details,
  name,
  onPress,
  tick,
}: {
  children?: ReactNode;
  details: string[];
  name: string;
  onPress: () => void;
  tick?: { isOn: boolean; onToggle: () => void };
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: tick?.isOn ? theme.accentWash : theme.card }]}>
      <Tap onPress={onPress} style={[styles.body, tick && styles.bodyBesideTick]} testID="food">
        <Text colour="heading" variant="label">
          {name}
        </Text>
        {details.map((detail, index) => (
          <Text colour="label" key={index} variant="caption">
            {detail}
          </Text>
        ))}
      </Tap>
      {children}
      {tick ? (
        <Tap
          aria-checked={tick.isOn}
          aria-label={t('plate.tick', { name })}
          onPress={tick.onToggle}
          role="checkbox"
          style={styles.tick}>
          <Icon
            colour={tick.isOn ? 'accent' : 'outline'}
            name={tick.isOn ? 'check-box' : 'check-box-outline-blank'}
            size={26}
          />
        </Tap>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2, minHeight: 56, paddingHorizontal: CARD_PADDING, paddingVertical: 8 },
  bodyBesideTick: { paddingRight: 0 },
  row: { borderRadius: RADIUS, flexDirection: 'row' },
  tick: { alignItems: 'center', width: 56 },
});
