import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { EditorPage, type EditorProps, useSaveFood } from '@/app/custom-foods/editor-page';
import type { Navigation } from '@/app/routes';
import { LabelCarbsFields, OtherNutrientFields } from '@/components/label-fields';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NumberField, TextField } from '@/components/ui/field';
import { Columns, Row, Stack } from '@/components/ui/layout';
import { TitledCard } from '@/components/ui/titled-card';
import { type FoodDraft, labelFoodForm, typedPortions } from '@/domain/custom-food';
import { blankLabel, labelInputOf } from '@/domain/label';
import { type Form, useForm } from '@/hooks/use-form';
import { fieldText } from '@/services/format';
import { newId } from '@/services/ids';
import { region } from '@/services/region';

type Input = z.input<typeof labelFoodForm>;

function inputOf({ food, params }: EditorProps): Input {
  return {
    name: food?.name ?? params.name ?? '',
    brand: food?.brand ?? '',
    isAlcohol: food?.isAlcohol ?? false,
    label:
      food?.definition.kind === 'label'
        ? labelInputOf(food.definition, fieldText)
        : blankLabel(region().country),
    portions: (food ? typedPortions(food) : []).map((row) => ({
      ...row,
      grams: fieldText(row.grams),
    })),
  };
}

export function LabelEditor(props: EditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const form = useForm({
    initialValues: inputOf(props),
    schema: labelFoodForm,
    onSubmit: useSaveFood(props),
  });
  const toRecipe = (
    <Button
      icon="soup-kitchen"
      isCompact
      kind="tinted"
      label={t('ownFood.toRecipe')}
      onPress={() => navigation.replace('Recipe', { ...props.params, name: form.values.name })}
    />
  );
  return (
    <EditorPage corner={props.food ? null : toRecipe} food={props.food} form={form} kind="label">
      <Card>
        <TextField {...form.text('name')} label={t('ownFood.name')} />
        <TextField {...form.text('brand')} label={t('ownFood.brand')} />
      </Card>
      <LabelCarbsFields form={form} />
      <OtherNutrientFields form={form} />
      <PortionFields form={form} />
    </EditorPage>
  );
}

function PortionFields({ form }: { form: Form<Input, FoodDraft> }): ReactNode {
  const { t } = useTranslation();
  const { portions } = form.values;
  return (
    <TitledCard hint={t('portions.hint')} title={t('portions.title')}>
      {portions.map(({ id }, index) => (
        <Row gap={4} key={id} style={styles.portion}>
          <Stack isGrowing>
            <Columns minWidth={100}>
              <TextField
                {...form.text(`portions.${index}.label`)}
                autoCapitalize="none"
                label={t('portions.name', { number: index + 1 })}
                placeholder={t('portions.example')}
              />
              <NumberField
                {...form.text(`portions.${index}.grams`)}
                aria-label={t('portions.gramsOf', { number: index + 1 })}
                label={t('portions.grams')}
                unit={t('units.g')}
              />
            </Columns>
          </Stack>
          <View style={styles.besideField}>
            <IconButton
              icon="remove-circle-outline"
              label={t('portions.remove', { number: index + 1 })}
              onPress={() =>
                form.set(
                  'portions',
                  portions.filter((row) => row.id !== id),
                )
              }
            />
          </View>
        </Row>
      ))}
      <Button
        icon="add"
        isCompact
        kind="tinted"
        label={t('portions.add')}
        onPress={() => form.set('portions', [...portions, { id: newId(), label: '', grams: '' }])}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  besideField: { marginRight: -8, marginTop: 29 },
  portion: { alignItems: 'flex-start' },
});
