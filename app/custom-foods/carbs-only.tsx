import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServingPage } from '@/app/entries/serving-page';
import type { ScreenProps } from '@/app/routes';
import { LabelCarbsFields } from '@/components/label-fields';
import { Card } from '@/components/ui/card';
import { NumberField, TextField } from '@/components/ui/field';
import { Pills } from '@/components/ui/pills';
import { ViewSwitch } from '@/components/ui/view-switch';
import {
  CARBS_SOURCES,
  carbsOnlyForm,
  type CarbsOnlyInput,
  EATEN_MEASURES,
} from '@/domain/carbs-only';
import type { Serving } from '@/domain/entry';
import { blankLabel } from '@/domain/label';
import type { Form } from '@/hooks/use-form';
import { newId } from '@/services/ids';
import { region } from '@/services/region';

export default function CarbsOnlyScreen({ route }: ScreenProps<'CarbsOnly'>): ReactNode {
  const { t } = useTranslation();
  const [plateId] = useState(newId);
  return (
    <ServingPage
      destination={route.params}
      initialValues={{
        source: 'known',
        name: '',
        carbs: '',
        label: blankLabel(region().country),
        measure: 'servings',
        eaten: { grams: '', servings: '' },
      }}
      plateId={plateId}
      renderFields={(form) => <Fields form={form} />}
      schema={carbsOnlyForm(t('label.servingWord'))}
      title={t('carbsOnly.title')}
    />
  );
}

function Fields({ form }: { form: Form<CarbsOnlyInput, Serving> }): ReactNode {
  const { t } = useTranslation();
  const { source } = form.values;
  return (
    <>
      <ViewSwitch
        label={t('carbsOnly.source')}
        labelOf={(option) => t(`carbsOnly.sources.${option}`)}
        onChange={(option) => form.set('source', option)}
        options={CARBS_SOURCES}
        value={source}
      />
      {source === 'label' ? <LabelCarbsFields form={form} /> : null}
      <Card>
        {source === 'label' ? (
          <EatenFields form={form} />
        ) : (
          <NumberField
            {...form.text('carbs', { isEager: true })}
            autoFocus
            hint={t('carbsOnly.carbsHint')}
            label={t('nutrients.carbs')}
            selectTextOnFocus={false}
            unit={t('units.g')}
          />
        )}
        <TextField {...form.text('name', { isEager: true })} label={t('carbsOnly.name')} />
      </Card>
    </>
  );
}

function EatenFields({ form }: { form: Form<CarbsOnlyInput, Serving> }): ReactNode {
  const { t } = useTranslation();
  const hasServing = form.values.label.basis === 'serving';
  const measure = hasServing ? form.values.measure : 'grams';
  return (
    <>
      {hasServing ? (
        <Pills
          label={t('amount.mode')}
          labelOf={(option) => t(`carbsOnly.measures.${option}`)}
          onChange={(option) => form.set('measure', option)}
          options={EATEN_MEASURES}
          value={measure}
        />
      ) : null}
      <NumberField
        {...form.text(`eaten.${measure}`, { isEager: true })}
        label={t(`carbsOnly.eaten.${measure}`)}
        unit={measure === 'grams' ? t('units.g') : undefined}
      />
    </>
  );
}
