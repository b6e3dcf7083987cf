import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { formatGrams, formatNumber, formatUnits, NO_VALUE, spellUnits } from '@/services/format';

const SIZES = {
  lead: { carbs: 'section', units: 'title' },
  normal: { carbs: 'strong', units: 'section' },
  minor: { carbs: 'label', units: 'label' },
} as const;

export type InsulinFigureProps = {
  carbs: number | null;
  /** Units that were really taken, not suggested. */
  isRecorded?: boolean;
  label: string;
  note?: string;
  onPress?: () => void;
  units: number | null;
  unitsBefore?: number;
  /** `lead` is kept for the one figure to act on. */
  weight?: keyof typeof SIZES;
};

/** Every insulin figure on a screen is drawn here, so none can appear without its reminder. */
export function InsulinFigure({
  carbs,
  isRecorded,
  label,
  note,
  onPress,
  units,
  unitsBefore,
  weight = 'normal',
}: InsulinFigureProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const reminder = t(isRecorded ? 'dose.recorded' : 'dose.reminder');

  let shown = units === null ? NO_VALUE : formatUnits(units);
  let spoken: string = units === null ? t('dose.spokenNone') : spellUnits(units);
  if (unitsBefore !== undefined) {
    shown = t('dose.change', { before: formatUnits(unitsBefore), after: shown });
    spoken = t('dose.spokenChange', { before: spellUnits(unitsBefore), after: spoken });
  }
  if (carbs !== null) spoken = t('dose.spokenFor', { units: spoken, grams: formatNumber(carbs) });

  const frame = {
    'aria-label': [t('dose.spoken', { label, units: spoken, reminder }), note].join(' ').trim(),
    style: [
      styles.frame,
      weight === 'lead'
        ? { backgroundColor: theme.insulinWash, borderColor: theme.insulinWash }
        : { borderColor: theme.track },
    ],
    testID: `insulin-${weight}`,
  };
  const isMinor = weight === 'minor';
  const reminderTag = (
    <Row gap={4} style={styles.end}>
      <Text colour="label" variant="caption">
        {reminder}
      </Text>
      {onPress ? (
        <Icon colour="label" name={isRecorded ? 'edit' : 'info-outline'} size={14} />
      ) : null}
    </Row>
  );
  const content = (
    <>
      <Row gap={8} isSpread>
        <Text variant="tag">{label}</Text>
        {isMinor ? null : reminderTag}
      </Row>
      <Row gap={8} isSpread>
        <Text colour={isMinor ? 'label' : 'heading'} isFigure variant={SIZES[weight].carbs}>
          {carbs === null ? NO_VALUE : t('amounts.carbs', { value: formatGrams(carbs) })}
        </Text>
        <Row gap={6} isWrapping style={styles.end}>
          {isMinor ? reminderTag : null}
          {isRecorded ? <Icon colour="success" name="check-circle" size={18} /> : null}
          <Text colour="insulin" isFigure variant={SIZES[weight].units}>
            {shown}
          </Text>
        </Row>
      </Row>
      {note ? (
        <Text colour="insulin" variant="label">
          {note}
        </Text>
      ) : null}
    </>
  );

  return onPress ? (
    <Tap {...frame} accessibilityHint={t('working.hint')} onPress={onPress}>
      {content}
    </Tap>
  ) : (
    <View {...frame} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { justifyContent: 'flex-end', marginLeft: 'auto' },
  frame: { borderRadius: RADIUS, borderWidth: 1, paddingHorizontal: GAP - 1, paddingVertical: 6 },
});
