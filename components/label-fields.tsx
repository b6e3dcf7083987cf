import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Well } from '@/components/ui/card';
import { NumberField } from '@/components/ui/field';
import { Columns } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { Text } from '@/components/ui/text';
import { TitledCard } from '@/components/ui/titled-card';
import {
  countedCarbs,
  type Label,
  LABEL_BASES,
  LABEL_STYLES,
  labelCarbsForm,
  type LabelFigure,
  type LabelInput,
  labelNutrients,
  SALT_FIGURES,
  withStyle,
} from '@/domain/label';
import { REFERENCE_INTAKES } from '@/domain/nutrients';
import type { Form } from '@/hooks/use-form';
import { formatGrams } from '@/services/format';

type LabelForm = Omit<Form<{ label: LabelInput }, unknown>, 'setAll'>;

const OTHER_FIGURES = [
  'kcal',
  'sugars',
  'fat',
  'satFat',
  'protein',
  'fibre',
  'cholesterolMg',
] as const;

/** The part of a nutrition label that decides the dose. */
export function LabelCarbsFields({ form }: { form: LabelForm }): ReactNode {
  const { t } = useTranslation();
  const input = form.values.label;
  const { basis, style } = input;
  const label = labelCarbsForm.safeParse(input).data;
  const field = (key: keyof LabelInput, name: string, hint?: string): ReactNode => (
    <NumberField
      {...form.text(`label.${key}`, { isEager: true })}
      hint={hint}
      label={name}
      unit={t('units.g')}
    />
  );
  return (
    <Card>
      <Pills
        error={form.errorAt('label.style')}
        hint={style ? t(`label.styleHints.${style}`) : undefined}
        label={t('label.style')}
        labelOf={(option) => t(`label.styles.${option}`)}
        onChange={(option) => form.set('label', withStyle(input, option))}
        options={LABEL_STYLES}
        value={style}
      />
      <Pills
        label={t('label.basis')}
        labelOf={(option) => t(`label.bases.${option}`)}
        onChange={(option) => form.set('label.basis', option)}
        options={LABEL_BASES}
        value={basis}
      />
      {basis === 'serving' ? field('servingGrams', t('label.servingGrams')) : null}
      {field('carbs', t(`label.carbs.${style ?? 'eu'}.${basis}`))}
      {style === 'us' ? field('fibre', t(`label.fibre.${basis}`), t('label.fibreHint')) : null}
      {label && (style === 'us' || basis === 'serving') ? <Counted label={label} /> : null}
    </Card>
  );
}

function Counted({ label }: { label: Label }): ReactNode {
  const { t } = useTranslation();
  const basis = label.servingGrams === null ? 'per100' : 'serving';
  return (
    <Well aria-live="polite" testID="counted">
      <Text variant="strong">
        {t(`label.counts.${basis}`, { grams: formatGrams(countedCarbs(label).valueOf(), 2) })}
      </Text>
      {label.style === 'us' ? (
        <Text>
          {t('label.subtraction', {
            fibre: formatGrams(label.fibre ?? 0, 2),
            total: formatGrams(label.carbs, 2),
          })}
        </Text>
      ) : null}
      {basis === 'serving' ? (
        <Text>{t('food.carbsPer100', { grams: formatGrams(labelNutrients(label).carbs) })}</Text>
      ) : null}
    </Well>
  );
}

export function OtherNutrientFields({ form }: { form: LabelForm }): ReactNode {
  const { t } = useTranslation();
  const { basis, saltAs, style } = form.values.label;
  const nameOf = (key: LabelFigure): string =>
    key === 'salt' ? t('label.salt') : t(`nutrients.${key}`);
  const field = (key: LabelFigure): ReactNode => (
    <NumberField
      key={key}
      {...form.text(`label.${key}`)}
      label={nameOf(key)}
      unit={t(`units.${key === 'salt' ? 'g' : REFERENCE_INTAKES[key].unit}`)}
    />
  );
  return (
    <TitledCard hint={t('label.othersHint')} title={t(`label.others.${basis}`)}>
      <Columns>
        {OTHER_FIGURES.filter((key) => key !== 'fibre' || style !== 'us').map(field)}
      </Columns>
      <Pills
        label={t('label.saltAs')}
        labelOf={nameOf}
        onChange={(option) => form.set('label.saltAs', option)}
        options={SALT_FIGURES}
        value={saltAs}
      />
      {field(saltAs)}
    </TitledCard>
  );
}
