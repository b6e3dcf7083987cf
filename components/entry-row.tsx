import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GAP, RADIUS } from '@/constants/layout';
import type { Time } from '@/domain/dates';
import { carbsOf, type Serving } from '@/domain/entry';
import { useTheme } from '@/hooks/use-theme';
import { formatGrams, formatTime, servingAmount, servingName } from '@/services/format';

/** One food in a well: its name over its amount, and its carbohydrate at the right. */
export function EntryRow({
  onPress,
  serving,
}: {
  onPress?: () => void;
  serving: Serving & { time?: Time };
}): ReactNode {
  const { t } = useTranslation();
  const style = [styles.row, { backgroundColor: useTheme().well }];
  const content = (
    <>
      <Stack gap={2} style={styles.food}>
        <Text colour="heading" variant="label">
          {servingName(serving)}
        </Text>
        <Text colour="label" variant="caption">
          {serving.time
            ? `${servingAmount(serving)} · ${formatTime(serving.time)}`
            : servingAmount(serving)}
        </Text>
      </Stack>
      <View style={styles.carbs}>
        <Text isFigure variant="strong">
          {formatGrams(carbsOf([serving]))}
        </Text>
        <Text colour="label" variant="caption">
          {t('units.carbs')}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={style} testID="entry">
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  carbs: { alignItems: 'flex-end' },
  food: { flexBasis: 130, flexGrow: 1, flexShrink: 1 },
  row: {
    alignItems: 'center',
    borderRadius: RADIUS,
    columnGap: GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: GAP,
    paddingVertical: 8,
  },
});
