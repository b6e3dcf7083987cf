import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Pills } from '@/components/ui/pills';
import { Stepper } from '@/components/ui/stepper';
import { ViewSwitch } from '@/components/ui/view-switch';
import { type Amount, type AmountInput, stepped } from '@/domain/amount-input';
import { isPortionsOnly } from '@/domain/custom-food';
import type { Portion } from '@/domain/food';
import type { Form } from '@/hooks/use-form';
import { fieldText, formatGrams } from '@/services/format';

const MODES = ['grams', 'portions'] as const;

export function amountInputOf({ grams, portionCount, portionId }: Amount): AmountInput {
  return { portionId, quantity: fieldText(portionCount ?? grams) };
}

export function AmountFields({
  form,
  gramsLabel,
  portions,
}: {
  form: Form<AmountInput, Amount>;
  gramsLabel?: string;
  portions: readonly Portion[];
}): ReactNode {
  const { t } = useTranslation();
  const { portionId, quantity } = form.values;
  const isByPortion = portionId !== null;
  const isUnasked = quantity === '' && !form.isDirty && !form.isRefused;
  const canWeigh = !isPortionsOnly({ portions });
  const weight =
    isByPortion && canWeigh && form.parsed
      ? t('amount.weighs', { grams: formatGrams(form.parsed.grams) })
      : undefined;
  const labels = new Map(
    portions.map(({ grams, id, label }) => [id, `${label} · ${formatGrams(grams, 3)}`]),
  );

  // The number never carries over: 2 portions must not turn into 2 g, nor 40 g into 40 portions.
  function changeMode(mode: (typeof MODES)[number]): void {
    if (mode === 'grams' && isByPortion)
      form.setAll({ portionId: null, quantity: fieldText(form.parsed?.grams ?? null) });
    if (mode === 'portions' && !isByPortion)
      form.setAll({ portionId: portions[0].id, quantity: '1' });
  }

  return (
    <Card>
      {portions.length > 0 && canWeigh ? (
        <ViewSwitch
          label={t('amount.mode')}
          labelOf={(mode) => t(`amount.modes.${mode}`)}
          onChange={changeMode}
          options={MODES}
          value={isByPortion ? 'portions' : 'grams'}
        />
      ) : null}
      <Stepper
        {...form.text('quantity', { isEager: true })}
        autoFocus={isUnasked}
        error={isUnasked ? undefined : form.problemAt('quantity')}
        hint={isUnasked ? t('amount.ask') : weight}
        label={isByPortion ? t('amount.count') : (gramsLabel ?? t('amount.grams'))}
        onStep={(direction) =>
          form.set('quantity', fieldText(stepped(quantity, isByPortion, direction)))
        }
        unit={isByPortion ? undefined : t('units.g')}
      />
      {isByPortion && canWeigh ? (
        <Pills
          label={t('amount.portion')}
          labelOf={(id) => labels.get(id) ?? id}
          onChange={(id) => form.set('portionId', id)}
          options={[...labels.keys()]}
          value={portionId}
        />
      ) : null}
    </Card>
  );
}
