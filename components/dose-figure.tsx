import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InsulinFigure, type InsulinFigureProps } from '@/components/insulin-figure';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Dose } from '@/domain/dose';
import type { DoseRecord } from '@/domain/entry';
import { formatGrams, formatNumber, formatUnits } from '@/services/format';

// Enough for a calculator to arrive at the same two decimals.
const WORKING_DECIMALS = 6;

/** A dose that shows its working when tapped, and beside it the figure without any alcohol. */
export function DoseFigure({
  dose,
  record,
  renderInSheet,
  ...figure
}: Pick<InsulinFigureProps, 'label' | 'note' | 'weight'> & {
  dose: Dose;
  /** Shown in place of the suggestion. */
  record?: DoseRecord | null;
  renderInSheet?: (close: () => void) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const { carbs, units } = record ?? dose;
  const terms = dose.terms.map((term) =>
    t('working.term', {
      grams: formatGrams(term.carbs, WORKING_DECIMALS),
      ratio: formatNumber(term.ratio, WORKING_DECIMALS),
    }),
  );

  return (
    <>
      <InsulinFigure
        {...figure}
        carbs={carbs}
        isRecorded={Boolean(record)}
        onPress={() => setIsOpen(true)}
        units={units}
      />
      {dose.foodAlone && !record ? (
        <InsulinFigure
          carbs={dose.foodAlone.carbs}
          label={t('dose.alcohol')}
          units={dose.foodAlone.units}
          weight="minor"
        />
      ) : null}
      {isOpen ? (
        <Sheet onClose={close} title={t('working.title')}>
          {terms.length > 0 ? (
            <>
              <InsulinFigure
                carbs={dose.carbs}
                label={record ? t('dose.meal') : figure.label}
                note={t('working.sum', {
                  terms: terms.join(' + '),
                  share: formatNumber(dose.share, 2),
                  units: formatUnits(dose.units),
                })}
                units={dose.units}
              />
              <Text>{t('working.rule')}</Text>
              <Notice text={t('working.limits')} />
            </>
          ) : null}
          {renderInSheet?.(close)}
        </Sheet>
      ) : null}
    </>
  );
}
