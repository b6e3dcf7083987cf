import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGuardedSave } from '@/app/entries/use-guarded-save';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { SaveFailure } from '@/components/ui/notice';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GAP, RADIUS } from '@/constants/layout';
import { placedNow } from '@/domain/drafts';
import { carbsOf, servingOf } from '@/domain/entry';
import type { Slot } from '@/domain/slots';
import { useAction } from '@/hooks/use-action';
import { useStored } from '@/hooks/use-stored';
import { useToday } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';
import { dayName, formatGrams, servingLine } from '@/services/format';
import type { Sql } from '@/services/ports/storage';
import { readLastMeal } from '@/services/storage/diary-reads';
import { readRenewed } from '@/services/storage/food-reads';

/** On today's empty card: the slot's last meal, logged again with one tap. */
export function RepeatOffer({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const meal = useStored(
    useCallback(
      async (sql: Sql) => readRenewed(sql, await readLastMeal(sql, slot, today)),
      [slot, today],
    ),
  ).value;
  const { question, save } = useGuardedSave();
  const action = useAction();
  if (!meal?.length) return null;

  const repeat = (): Promise<void> => {
    const placement = placedNow(slot, new Date());
    return save(meal.map((entry) => ({ ...servingOf(entry), ...placement })));
  };
  return (
    <>
      <Tap
        onPress={() => action.run(repeat)}
        style={[styles.offer, { borderColor: theme.outline }]}>
        <Row isSpread>
          <Row gap={6}>
            <Icon name="replay" size={18} />
            <Text colour="accent" variant="label">
              {t('diary.repeat')}
            </Text>
          </Row>
          <Text variant="caption">{`${dayName(meal[0].date, today)} · ${t('amounts.carbs', { value: formatGrams(carbsOf(meal)) })}`}</Text>
        </Row>
        {meal.map((entry) => (
          <Text colour="label" key={entry.id} variant="caption">
            {servingLine(entry)}
          </Text>
        ))}
      </Tap>
      <SaveFailure hasFailed={action.hasFailed} />
      {question}
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    borderRadius: RADIUS,
    borderStyle: 'dashed',
    borderWidth: 1,
    gap: 2,
    paddingHorizontal: GAP,
    paddingVertical: 8,
  },
});
